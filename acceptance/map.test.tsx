import { screen } from '@testing-library/react-native';
import { createSearchSteps } from '../dev/scenarios/scenario';
import { LONDON, SYDNEY } from '../dev/sites';
import {
  dragSlider,
  IN_DRAWING,
  launchApp,
  pressControl,
  runSteps,
} from '../dev/testing/appDriver';

function getSelectedLineAzimuthDeg() {
  const pathData = screen.getByTestId('map-line-selected', IN_DRAWING).props.d;
  const coordinates = pathData.match(/-?[\d.]+/g).map(Number);
  const angleRad = Math.atan2(
    coordinates.at(-2) - coordinates[0],
    coordinates[1] - coordinates.at(-1),
  );
  return Math.round((angleRad * 180) / Math.PI + 360) % 360;
}

test('acceptance 9: the time slider moves the highlighted line and its altitude label', async () => {
  await launchApp({ site: LONDON, map: 'dark' });
  await pressControl('Map');
  expect(getSelectedLineAzimuthDeg()).toBe(227);
  expect(screen.getByTestId('map-label-selected', IN_DRAWING)).toHaveTextContent(
    '21:20 · 227.5° · 54.6° up',
  );

  await dragSlider(20, 15);
  expect(getSelectedLineAzimuthDeg()).toBe(95);
  expect(screen.getByTestId('map-label-selected', IN_DRAWING)).toHaveTextContent(
    /^15:00 · 9\d\.\d° · 3[23]\.\d° up$/,
  );
});

test('acceptance 10: map search says that it is offline, and saved locations still work', async () => {
  await launchApp({ site: LONDON, otherSites: [SYDNEY], isOnline: false, map: 'dark' });
  await pressControl('Map');
  await runSteps(createSearchSteps('Tokyo'));
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  await pressControl('Clear search', 'Change location', 'Sydney');
  expect(screen.getByLabelText(/^Map of the moon’s direction from Sydney/)).toBeOnTheScreen();
});
