import Magnet from 'lucide-react-native/icons/magnet';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { PressableScale } from '../../components/PressableScale';
import { spacing } from '../../config/theme';
import { useWindowLayout } from '../../hooks/useWindowLayout';

const MESSAGE = 'Move away from metal or electronics; wave the device in a figure-8';

type Props = { onPress: () => void; style?: StyleProp<ViewStyle> };

/** It can be dismissed until the next interference, because it covers other controls. */
export function InterferenceBanner({ onPress, style }: Props) {
  const { isNarrow } = useWindowLayout();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <View style={style}>
      <PressableScale
        aria-label={MESSAGE}
        accessibilityHint="Opens recalibration help"
        onPress={onPress}
        style={styles.button}
      >
        <Banner icon={isNarrow ? null : Magnet} message={MESSAGE}>
          <View style={styles.dismissSpace} />
        </Banner>
      </PressableScale>
      <View style={styles.dismiss}>
        <IconButton
          icon={X}
          label="Dismiss warning"
          variant="plain"
          color="warning"
          onPress={() => setIsDismissed(true)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  dismissSpace: { width: spacing.lg },
  dismiss: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
