import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,scripts}/**/*.test.ts'],
    setupFiles: ['dev/testing/vitestSetup.ts'],
    // A process time zone far from every test location exposes any use of the device's zone.
    env: { TZ: 'Asia/Tokyo' },
    testTimeout: 60_000,
  },
});
