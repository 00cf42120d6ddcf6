/** Captures scenarios at two phone sizes. Usage: npm run screenshots [-- NAME_PATTERN] */
import { availableParallelism } from 'node:os';
import type { Page } from 'playwright-core';
import { scenarios } from '../dev/scenarios';
import { TOUCH_TARGET_SIZE } from '../src/config/theme';
import { LARGE_PHONE, SMALL_PHONE, startPreview } from './browser';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_DELAY_MS = 600;

/** Lists the controls that have no label, or are smaller than the touch target. */
function findInaccessibleControls(page: Page): Promise<string[]> {
  const controls = page.locator(
    'button, input, [role=radio], [role=tab], [role=switch], [role=slider]',
  );
  return controls
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(
            ({ ariaLabel, offsetWidth, offsetHeight }) =>
              !ariaLabel || Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            ({ ariaLabel, offsetWidth, offsetHeight }) =>
              `Inaccessible control "${ariaLabel}", ${offsetWidth} x ${offsetHeight}`,
          ),
      TOUCH_TARGET_SIZE,
    );
}

async function captureScenarios(namePattern: RegExp) {
  const jobs = Object.entries(scenarios)
    .filter(([name]) => namePattern.test(name))
    .flatMap(([name, scenario]) =>
      [LARGE_PHONE, SMALL_PHONE].map((phone) => ({ name, scenario, phone })),
    );
  if (jobs.length === 0) throw new Error(`No scenario name matches ${namePattern}`);
  const preview = await startPreview();
  let passedCount = 0;
  let failedCount = 0;

  async function runJobs() {
    for (let job = jobs.shift(); job; job = jobs.shift()) {
      const { name, scenario, phone } = job;
      const errors: string[] = [];
      const page = await preview.createPage(phone);
      page.on('console', (message) => {
        if (message.type() === 'error' && !scenario.logsError) errors.push(message.text());
      });
      page.on('pageerror', (error) => errors.push(error.message));
      try {
        await preview.openScenario(page, name);
        for (const text of scenario.expectedTexts) {
          await page.getByText(text).filter({ visible: true }).first().waitFor({ timeout: 10_000 });
        }
      } catch (error) {
        errors.push(String(error));
      }
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${phone.width}/${name}.png` });
      errors.push(...(await findInaccessibleControls(page)));
      await page.close();
      errors.forEach((error) => console.error(`${name} at ${phone.width} pt: ${error}`));
      if (errors.length > 0) failedCount++;
      else passedCount++;
    }
  }

  await Promise.all(Array.from({ length: availableParallelism() }, runJobs)).finally(preview.stop);
  console.log(`screenshots: ${passedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
}

void captureScenarios(new RegExp(process.argv[2] ?? ''));
