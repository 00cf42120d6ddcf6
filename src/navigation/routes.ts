import type { NavigatorScreenParams } from '@react-navigation/native';

export type CalendarMode = 'month' | 'phases';

export type TabParamList = {
  Today: undefined;
  Compass: undefined;
  Map: undefined;
  AR: undefined;
  Calendar: { mode: CalendarMode } | undefined;
};

export type StackParamList = {
  Home: NavigatorScreenParams<TabParamList> | undefined;
  Locations: undefined;
  Coordinates: undefined;
  MapPicker: undefined;
  Settings: undefined;
  Calibration: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParamList {}
  }
}
