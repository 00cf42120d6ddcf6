import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join, resolve } from 'node:path';
import { chromium, type Page } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';

const WEB_BUILD_DIRECTORY = resolve('dist/web');

type Phone = { width: number; height: number; topInset: number; bottomInset: number };

export const LARGE_PHONE: Phone = { width: 390, height: 844, topInset: 47, bottomInset: 34 };
export const SMALL_PHONE: Phone = { width: 320, height: 568, topInset: 20, bottomInset: 0 };

export function launchChromium() {
  return chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') });
}

/** Builds the dev entry for the web, serves it on loopback, and starts Chromium. */
export async function startPreview() {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', WEB_BUILD_DIRECTORY, './dev'],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  copyFileSync('assets/icon.png', join(WEB_BUILD_DIRECTORY, 'favicon.ico'));
  const server = createServer(sirv(WEB_BUILD_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const browser = await launchChromium();

  return {
    async createPage({ width, height, topInset, bottomInset }: Phone) {
      const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: 2 });
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top: topInset, bottom: bottomInset },
      });
      return page;
    },
    async openScenario(page: Page, scenarioName: string) {
      await page.goto(`http://127.0.0.1:${port}/?scenario=${scenarioName}`);
      await page.waitForSelector('body[data-steps-done]', { state: 'attached' });
    },
    async stop() {
      await browser.close();
      server.close();
    },
  };
}
