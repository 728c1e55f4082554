import { test as base, expect } from '@playwright/test';
import { builtBundle } from '../../../dev/preview/bundle';
import { startPreview } from '../../../dev/preview/server';
import { appDriver } from './appDriver';
import { bundleMode } from './globalSetup';
import { phoneDriver } from './phoneDriver';
import { watchForFaults } from './watchForFaults';

export { expect };
export { CARS } from '../../../dev/car/profiles';

export const test = base.extend({
  /** When the simulated clock starts. */
  start: [Date.UTC(2026, 5, 1, 8), { option: true }],

  async preview({ start }, provide) {
    const bundle = builtBundle(bundleMode);
    const preview = await startPreview({
      port: 0,
      bundle,
      earliest: () => start,
    });
    await provide(preview);
    preview.close();
  },

  control: ({ preview }, provide) => provide(preview.control),

  /** Shows a fresh install. A console error or an outside request fails the test. */
  async page({ page, preview }, provide) {
    const faults = watchForFaults(page, preview.origin);
    await page.goto(`${preview.origin}/phone`);
    await expect
      .poll(() => faults[0] ?? page.evaluate(() => 'preview' in window))
      .toBe(true);
    await provide(page);
    expect(faults).toEqual([]);
  },

  app: ({ page }, provide) => provide(appDriver(page)),

  phone: ({ page }, provide) => provide(phoneDriver(page)),
});
