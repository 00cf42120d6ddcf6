import { screen } from '@testing-library/react-native';
import { scenarios } from './scenarios';
import { launchApp, queryTexts } from './testing/appDriver';

const MALFORMED_TEXT = /NaN|undefined|null|Invalid|\b360°|−0°|−0\.0°/;

test.each(Object.entries(scenarios))('scenario %s shows its texts', async (_, scenario) => {
  if (scenario.logsError) console.error.mockImplementation(() => {});
  await launchApp(scenario);
  if (scenario.logsError) console.error.mockClear();
  expect(scenario.expectedTexts.filter((text) => queryTexts(text).length === 0)).toEqual([]);
  expect(screen.queryAllByText(MALFORMED_TEXT, { includeHiddenElements: true })).toHaveLength(0);
});
