import { App } from '../../App';
import { createDefaultDevice } from '../createDefaultDevice';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { scenarios } from '../scenarios';
import { toDeviceState } from '../scenarios/scenario';
import { DesktopFrame } from './DesktopFrame';
import { runSteps } from './runSteps';

const MIN_DESKTOP_WIDTH = 760;

export function createBrowserRoot() {
  const scenarioName = new URLSearchParams(location.search).get('scenario');
  const scenario = scenarioName === null ? undefined : scenarios[scenarioName];
  if (scenarioName !== null && !scenario) throw new Error(`Unknown scenario: ${scenarioName}`);
  if (window.innerWidth >= MIN_DESKTOP_WIDTH) return <DesktopFrame scenarioName={scenarioName} />;

  const device = scenario ? createFakeDevice(toDeviceState(scenario)) : createDefaultDevice();
  window.addEventListener('message', ({ origin, data }) => {
    if (origin === location.origin && data?.deviceChanges)
      device.store.setState(data.deviceChanges);
  });
  void runSteps(scenario?.steps ?? []);
  return <App services={device.services} />;
}
