import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ComponentPropsWithRef, PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = PropsWithChildren<{ title: string; footer?: ReactNode }>;

/** The frame of a pushed screen: back button, title, and a footer that stays above the keyboard. */
export function StackPage({ title, footer, children }: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
        <AppText role="heading" variant="titleMedium" style={styles.page}>
          {title}
        </AppText>
      </View>
      <View style={styles.page}>{children}</View>
      <View
        style={[
          footer !== undefined && styles.footer,
          { paddingBottom: Math.max(insets.bottom, footer ? spacing.lg : 0) },
        ]}
      >
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

export function PageScrollView(props: ComponentPropsWithRef<typeof ScrollView>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
  scrollContent: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.xl },
});
