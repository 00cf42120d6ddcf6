import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Ignores taps on the backdrop, which would otherwise discard typed text by accident. */
  hasTextInput?: boolean;
  onClose: () => void;
}>;

/** A bottom sheet that is open while mounted. Android's back button calls `onClose`. */
export function Sheet({ title, subtitle, footer, hasTextInput, onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Pressable
            aria-hidden
            accessible={false}
            disabled={hasTextInput}
            onPress={onClose}
            style={[styles.backdrop, { minHeight: insets.top + spacing.xs }]}
          />
          <View
            aria-modal
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
          >
            <View style={styles.header}>
              <View style={styles.titles}>
                <AppText role="heading" variant="titleMedium" numberOfLines={2}>
                  {title}
                </AppText>
                {subtitle && (
                  <AppText variant="bodySmall" color="textSecondary">
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1 },
  backdrop: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, gap: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, gap: spacing.sm },
});
