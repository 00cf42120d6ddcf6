import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { spacing } from '../config/theme';
import { LocationButton } from '../features/locations/LocationButton';
import { useWindowLayout } from '../hooks/useWindowLayout';

export const TabHeader = memo(function TabHeader() {
  const { isShort } = useWindowLayout();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, !isShort && styles.tallHeader]}>
      <LocationButton onPress={() => navigation.navigate('Locations')} />
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
});

/** The frame of a tab. A screen that scrolls its own TabHeader passes `hasHeader={false}`. */
export function TabPage({
  hasHeader = true,
  children,
}: PropsWithChildren<{ hasHeader?: boolean }>) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      {hasHeader && <TabHeader />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  tallHeader: { paddingVertical: spacing.xs },
});
