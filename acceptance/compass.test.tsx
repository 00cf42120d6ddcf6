import { screen } from '@testing-library/react-native';
import { LONDON } from '../dev/sites';
import { advanceTime, IN_DRAWING, launchApp, pressControl } from '../dev/testing/appDriver';

const BANNER_TEXT = 'Move away from metal or electronics; wave the device in a figure-8';

test.each([
  [24, ['06', '12', '18']],
  [12, ['6a', '12p', '6p']],
])(
  'acceptance 5: the path is solid above and dashed below, with %d-hour labels',
  async (timeFormat, expectedLabels) => {
    await launchApp({ site: LONDON, settings: { timeFormat } });
    await pressControl('Compass');

    expect(screen.getByTestId('dial-path-pass', IN_DRAWING).props.strokeDasharray).toBeFalsy();
    expect(screen.getByTestId('dial-path-below', IN_DRAWING).props.strokeDasharray).toHaveLength(2);
    const labels = screen
      .getAllByTestId('dial-label', IN_DRAWING)
      .map((label) => label.props.children);
    expect(labels).toEqual(expect.arrayContaining(expectedLabels));
  },
);

test('acceptance 6: the interference banner appears at low accuracy and goes at high', async () => {
  const app = await launchApp({ site: LONDON, settings: { defaultView: 'compass' } });
  await advanceTime(2000);
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();

  await app.updateDevice({ accuracyLevel: 1 });
  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();

  await app.updateDevice({ accuracyLevel: 3 });
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});
