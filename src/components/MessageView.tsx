import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { AppText } from './AppText';

type Props = PropsWithChildren<{ illustration: ReactNode; title: string; message: string }>;

/** A full-height state with an illustration, an explanation, and its actions as `children`. */
export function MessageView({ illustration, title, message, children }: Props) {
  const { isNarrow } = useWindowLayout();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.explanation}>
        <View aria-hidden style={styles.illustration}>
          {illustration}
        </View>
        <AppText role="heading" variant={isNarrow ? 'titleMedium' : 'titleLarge'} isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered aria-live="polite" style={styles.message}>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
  explanation: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  illustration: { marginBottom: spacing.md },
  message: { maxWidth: 320 },
  actions: { gap: spacing.sm },
});
