import { act, screen } from '@testing-library/react-native';
import { LONDON } from '../../dev/sites';
import {
  advanceTime,
  getTransform,
  IN_DRAWING,
  launchApp,
  pressControl,
  queryTexts,
  runSteps,
} from '../../dev/testing/appDriver';

/** The magnetic bearing and the altitude of the moon at the scenarios' time in London. */
const AT_MOON = { headingDeg: 226.1, tiltDeg: 54.6 };

const launchAr = (scenario = {}, services = {}) =>
  launchApp({ site: LONDON, settings: { defaultView: 'ar' }, ...AT_MOON, ...scenario }, services);
const getMoonTransform = () => getTransform(screen.getByTestId('ar-moon', IN_DRAWING));
const getPointerTransform = () => getTransform(screen.getByTestId('ar-moon-pointer', IN_DRAWING));

test.each([true, false])(
  'aiming at the moon centres its marker, with hasGyroscope %s',
  async (hasGyroscope) => {
    await launchAr({ hasGyroscope });
    const { translateX, translateY } = getMoonTransform();
    expect(Math.hypot(translateX - 195, translateY - 394)).toBeLessThan(2);
  },
);

test('the edge arrow is off screen while the moon is in view', async () => {
  await launchAr();
  expect(getPointerTransform().translateX).toBeLessThan(0);
});

test('the edge arrow gives the side and the distance of a moon that is out of view', async () => {
  await launchAr({ headingDeg: 136.1, tiltDeg: 0 });
  expect(getPointerTransform().translateX).toBeGreaterThan(195);
  expect(queryTexts('Moon 90° away')).toHaveLength(1);
});

test('300 sensor samples move the overlay, and render only the throttled distance label', async () => {
  // The fake preview redraws its scenery for every sample, so this test replaces it.
  const camera = { getPermission: async () => 'granted', Preview: () => null };
  const app = await launchAr({}, { camera });
  const initialX = getMoonTransform().translateX;
  app.onRender.mockClear();
  for (let index = 0; index < 300; index++) {
    act(() => app.store.setState({ headingDeg: AT_MOON.headingDeg + index / 100 }));
    await advanceTime(16);
  }
  expect(getMoonTransform().translateX).toBeLessThan(initialX - 10);
  // The label changes only at whole degrees, and the camera turned through less than 2°.
  expect(app.onRender.mock.calls.length).toBeLessThanOrEqual(5);
});

test('a sideways drag moves the overlay with the finger', async () => {
  await launchAr();
  const initialX = getMoonTransform().translateX;
  await runSteps([{ dragArOverlayBy: 40 }]);
  expect(getMoonTransform().translateX - initialX).toBeCloseTo(40, 0);
});

test('resetting the offset returns the overlay', async () => {
  await launchAr();
  const initialX = getMoonTransform().translateX;
  await runSteps([{ dragArOverlayBy: 40 }, { press: 'Moved' }]);
  expect(getMoonTransform().translateX).toBeCloseTo(initialX, 3);
});

test('the camera and sensors stop when another tab opens', async () => {
  const app = await launchAr();
  await pressControl('Today');
  expect(screen.queryByTestId('camera-preview', IN_DRAWING)).toBeNull();
  expect(app.usage).toMatchObject({ sensorCount: 0, keepAwakeCount: 0 });
});

test('the camera and sensors stop in the background', async () => {
  const app = await launchAr();
  await app.updateDevice({ isForeground: false });
  expect(screen.queryByTestId('camera-preview')).toBeNull();
  expect(app.usage).toMatchObject({ sensorCount: 0, keepAwakeCount: 0 });
});

test('nothing runs before the camera is allowed', async () => {
  const app = await launchAr({ cameraPermission: 'undetermined' });
  expect(app.usage).toMatchObject({ sensorCount: 0, keepAwakeCount: 0 });
});

test('a grant in the system settings starts the camera on return', async () => {
  const app = await launchAr({ cameraPermission: 'blocked' });
  await app.updateDevice({ isForeground: false, cameraPermission: 'granted' });
  await app.updateDevice({ isForeground: true });
  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
});

test('a camera that failed can be started again', async () => {
  const app = await launchAr({ camera: 'broken' });
  await app.updateDevice({ camera: 'night' });
  await pressControl('Try again');
  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
});

test('without a magnetometer, AR leads to the compass', async () => {
  await launchAr({ hasMagnetometer: false });
  await pressControl('Open the compass');
  expect(screen.getByLabelText('Compass')).toBeSelected();
});
