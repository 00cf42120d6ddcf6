import { act, screen } from '@testing-library/react-native';
import { BERLIN, LONDON, LONGYEARBYEN, NEW_YORK, SYDNEY } from '../../dev/sites';
import {
  advanceTime,
  dragSlider,
  getTransform,
  IN_DRAWING,
  launchApp,
  performGesture,
  pressControl,
} from '../../dev/testing/appDriver';
import * as moonPath from '../features/astronomy/moonPath';
import * as compassWording from '../features/compass/compassWording';
import { createDialGeometry } from '../features/compass/dialGeometry';
import { getPolarPoint, getDistance } from '../math/plane';

const DIAL_SIZE = 358;
const LONDON_DECLINATION_DEG = 1.4;

const launchCompass = (scenario = {}) =>
  launchApp({
    site: LONDON,
    ...scenario,
    settings: { defaultView: 'compass', ...scenario.settings },
  });
const getDialRotationDeg = () =>
  parseFloat(getTransform(screen.getByTestId('dial', IN_DRAWING)).rotate);
const expectTopBearing = (expectedDeg) =>
  expect(Math.abs(((-getDialRotationDeg() - expectedDeg + 900) % 360) - 180)).toBeLessThan(0.3);

afterEach(() => jest.restoreAllMocks());

test('a screen reader gets the dial as one sentence', async () => {
  await launchCompass();
  expect(screen.getByRole('img').props['aria-label']).toBe(
    'At 21:20 the moon is at 228° SW, 55° up; it rose at 11:06 at 53° NE and sets at 04:06 Mon at 312° NW.',
  );
});

test.each([
  ['2022-01-15T21:00Z', 'pass'],
  ['2022-01-02T21:00Z', 'below'],
])('the polar path of %s has only the %s style', async (selectedTime, expectedTone) => {
  await launchCompass({ site: LONGYEARBYEN, selectedTime });
  const testIds = screen.getAllByTestId(/^dial-path/, IN_DRAWING).map((path) => path.props.testID);
  expect(testIds).toEqual([`dial-path-${expectedTone}`]);
});

test.each([
  ['2027-03-14T18:00Z', 23],
  ['2027-11-07T18:00Z', 25],
])('the day of %s has %d hour dots', async (selectedTime, expectedCount) => {
  await launchCompass({ site: NEW_YORK, selectedTime });
  expect(screen.getAllByTestId('dial-hour-dot', IN_DRAWING)).toHaveLength(expectedCount);
});

test('tapping an hour dot on the rotated dial selects that hour', async () => {
  await launchCompass();
  const dot = moonPath.getDayPath('2027-01-17', LONDON).hourPoints[15];
  const radius = getDistance(createDialGeometry(DIAL_SIZE, 0).projectDirection(dot), {
    x: 0,
    y: 0,
  });
  const center = { x: DIAL_SIZE / 2, y: DIAL_SIZE / 2 };
  await performGesture(
    'dial-tap',
    getPolarPoint(dot.azimuthDeg + getDialRotationDeg(), radius, center),
  );
  expect(screen.getByText('15:00')).toBeOnTheScreen();
});

test('the dial turns to the magnetic heading plus the declination', async () => {
  await launchCompass({ site: SYDNEY, headingDeg: 355 });
  expectTopBearing(7.8);
});

test("the live heading uses the phone's declination, not the remote location's", async () => {
  await launchCompass({ site: SYDNEY, gpsPosition: LONDON, headingDeg: 90 });
  expectTopBearing(90 + LONDON_DECLINATION_DEG);
});

test('with magnetic north, the dial turns to the magnetic heading', async () => {
  await launchCompass({ site: SYDNEY, headingDeg: 40, settings: { northRef: 'magnetic' } });
  expectTopBearing(40);
});

test('the dial crosses north by the short way', async () => {
  const app = await launchCompass({ headingDeg: 350 });
  const initialDeg = getDialRotationDeg();
  await app.updateDevice({ headingDeg: 10 }, 2500);
  expect(getDialRotationDeg() - initialDeg).toBeCloseTo(-20, 0);
});

test('switching live mode off returns north to the top', async () => {
  await launchCompass();
  await pressControl('Live compass');
  expectTopBearing(0);
});

async function sendHeadingSamples(app, sampleCount) {
  for (let index = 0; index < sampleCount; index++) {
    act(() => app.store.setState({ headingDeg: index }));
    await advanceTime(16);
  }
}

test('300 heading samples cause no render of the dial', async () => {
  // CompassDial calls describeDial on every render.
  const describeDial = jest.spyOn(compassWording, 'describeDial');
  const app = await launchCompass();
  expect(describeDial).toHaveBeenCalled();
  describeDial.mockClear();
  await sendHeadingSamples(app, 300);
  expect(describeDial).not.toHaveBeenCalled();
});

test('the turn prompt renders at most five times a second', async () => {
  const app = await launchCompass();
  app.onRender.mockClear();
  await sendHeadingSamples(app, 125);
  expect(app.onRender.mock.calls.length).toBeLessThanOrEqual(10);
});

test('facing the moon ticks once', async () => {
  const app = await launchCompass();
  await app.updateDevice({ headingDeg: 226 }, 2000);
  await app.updateDevice({ headingDeg: 230 }, 2000);
  await app.updateDevice({ headingDeg: 226 }, 2000);
  expect(app.usage.hapticCount).toBe(1);
});

test('a remote location gives no turn prompt or tick', async () => {
  const app = await launchCompass({ site: BERLIN, gpsPosition: LONDON, headingDeg: 200 });
  await app.updateDevice({ headingDeg: 300 }, 2000);
  expect(screen.queryByText(/turn \d+°/)).toBeNull();
  expect(app.usage.hapticCount).toBe(0);
});

test('sensors stop and the screen may sleep when another tab opens', async () => {
  const app = await launchCompass();
  expect(app.usage).toMatchObject({ sensorCount: 1, keepAwakeCount: 1 });
  await pressControl('Today');
  expect(app.usage).toMatchObject({ sensorCount: 0, keepAwakeCount: 0 });
});

test('sensors stop in the background', async () => {
  const app = await launchCompass();
  await app.updateDevice({ isForeground: false });
  expect(app.usage.sensorCount).toBe(0);
});

test('sensors start again on resume', async () => {
  const app = await launchCompass();
  await app.updateDevice({ isForeground: false });
  await app.updateDevice({ isForeground: true });
  expect(app.usage.sensorCount).toBe(1);
});

test('without location access or a gyroscope, the heading comes from the raw sensors', async () => {
  await launchCompass({
    locationPermission: 'blocked',
    hasGyroscope: false,
    headingDeg: 90,
    tiltDeg: -80,
  });
  expectTopBearing(90 + LONDON_DECLINATION_DEG);
});

test('the interference banner opens the recalibration help', async () => {
  await launchCompass({
    accuracyLevel: 0,
    steps: [{ waitMs: 2000 }, { press: 'Move away from metal' }],
  });
  expect(screen.getByText('Step away from metal')).toBeOnTheScreen();
});

test('the interference banner can be dismissed', async () => {
  await launchCompass({
    accuracyLevel: 0,
    steps: [{ waitMs: 2000 }, { press: 'Dismiss warning' }],
  });
  expect(screen.queryByText(/^Move away from metal/)).toBeNull();
});

test('dragging within a day recomputes no DayPath', async () => {
  const getDayPath = jest.spyOn(moonPath, 'getDayPath');
  await launchCompass({ selectedTime: '2031-05-05T12:00Z' });
  expect(getDayPath).toHaveBeenCalledTimes(1);
  await dragSlider(1, 8, 16, 24);
  expect(screen.getByText('23:59')).toBeOnTheScreen();
  expect(getDayPath).toHaveBeenCalledTimes(1);
});

test('a hidden compass does not render when the time changes', async () => {
  await launchCompass();
  await pressControl('Today');
  const describeDial = jest.spyOn(compassWording, 'describeDial');
  await dragSlider(3, 9);
  await pressControl('Next day');
  expect(describeDial).not.toHaveBeenCalled();
});

test('a hidden compass takes a new location only once it is shown again', async () => {
  await launchCompass({ otherSites: [SYDNEY] });
  await pressControl('Today');
  const describeDial = jest.spyOn(compassWording, 'describeDial');
  await pressControl('Change location', 'Sydney');
  expect(describeDial).not.toHaveBeenCalled();

  await pressControl('Compass');
  expect(screen.getByLabelText('Change location, Sydney, UTC+11')).toBeOnTheScreen();
});
