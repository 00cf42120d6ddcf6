import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii } from '../config/theme';

export const cardStyles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  /** Separates a row of a card from the previous row. */
  divider: { borderTopWidth: 1, borderTopColor: colors.outline },
});

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[cardStyles.card, style]} {...viewProps} />;
}
