import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { LONDON } from '../dev/sites';
import { getTransform, IN_DRAWING, launchApp, pressControl } from '../dev/testing/appDriver';
import { getConsecutivePairs } from '../src/math/numbers';

function getDistanceToPath(point, pathData) {
  const vertices = [...pathData.matchAll(/[ML](\S+) ([^ML]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
  const distances = getConsecutivePairs(vertices).map(([from, to]) => {
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const projection = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy);
    const fraction = Math.max(0, Math.min(1, projection));
    return Math.hypot(from.x + fraction * dx - point.x, from.y + fraction * dy - point.y);
  });
  return Math.min(...distances);
}

test('acceptance 7: the AR overlay shows hour points, and the moon lies on the curve', async () => {
  await launchApp({
    site: LONDON,
    startTime: '2027-01-17T21:24Z',
    cameraPermission: 'undetermined',
    headingDeg: 230,
    tiltDeg: 50,
  });
  await pressControl('AR', 'Turn on the camera');

  const visibleHourPoints = screen
    .getAllByTestId('ar-hour-point', IN_DRAWING)
    .map(getTransform)
    .filter(({ translateX }) => translateX > 0 && translateX < 390);
  expect(visibleHourPoints.length).toBeGreaterThanOrEqual(3);

  const { translateX: x, translateY: y } = getTransform(screen.getByTestId('ar-moon', IN_DRAWING));
  const pathData = screen
    .UNSAFE_getAllByType(Path)
    .find(({ props }) => props.testID === 'ar-path-above').props.jestAnimatedProps.value.d;
  expect(getDistanceToPath({ x, y }, pathData)).toBeLessThan(1);
});

test('acceptance 8: with the camera denied, AR explains why and links to Settings', async () => {
  const app = await launchApp({
    site: LONDON,
    cameraPermission: 'undetermined',
    promptAnswer: 'blocked',
  });
  await pressControl('AR', 'Turn on the camera');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

  await pressControl('Open Settings');
  expect(app.usage.systemSettingsCount).toBe(1);
});
