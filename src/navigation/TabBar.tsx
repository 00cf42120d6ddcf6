import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import MapIcon from 'lucide-react-native/icons/map';
import Moon from 'lucide-react-native/icons/moon';
import Scan from 'lucide-react-native/icons/scan';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../components/AppText';
import { PressableScale } from '../components/PressableScale';
import { colors, radii, spacing } from '../config/theme';
import type { TabParamList } from './routes';

const TAB_ICONS = { Today: Moon, Compass, Map: MapIcon, AR: Scan, Calendar: CalendarDays };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const Icon = TAB_ICONS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <View style={[styles.iconWell, isSelected && styles.selectedIconWell]}>
              <Icon size={20} color={isSelected ? colors.onAccent : colors.textSecondary} />
            </View>
            <FittedText
              variant="micro"
              weight="semibold"
              color={isSelected ? 'textPrimary' : 'textTertiary'}
            >
              {route.name}
            </FittedText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: spacing.xs },
  iconWell: {
    width: 52,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  selectedIconWell: { backgroundColor: colors.accent },
});
