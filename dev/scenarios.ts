import { arScenarios } from './scenarios/ar';
import { benchmarkScenarios } from './scenarios/benchmark';
import { compassScenarios } from './scenarios/compass';
import { firstRunScenarios, locationScenarios } from './scenarios/locations';
import { mapScenarios } from './scenarios/map';
import type { ScenarioSet } from './scenarios/scenario';
import { failureScenarios, settingsScenarios } from './scenarios/settings';
import { calendarScenarios, todayScenarios } from './scenarios/today';

/** Named states of the app. In a browser, open one with ?scenario=NAME. */
export const scenarios: ScenarioSet = {
  ...compassScenarios,
  ...todayScenarios,
  ...calendarScenarios,
  ...firstRunScenarios,
  ...locationScenarios,
  ...settingsScenarios,
  ...failureScenarios,
  ...mapScenarios,
  ...arScenarios,
  ...benchmarkScenarios,
};
