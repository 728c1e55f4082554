import { expect } from '@playwright/test';
import { CARS } from '../../../dev/car/profiles';
import { recordings } from '../../../src/database/recordings';
import { storeRecording } from '../../support/samples';

/** Packs the samples in Node and runs only the resulting writes in the page. */
export function seedRecording(page, samples, changes = {}) {
  const write = writes =>
    page.evaluate(
      all => window.preview.services.database.sql.write(all),
      writes,
    );
  return storeRecording({ recordings: recordings({ write }) }, samples, {
    vin: CARS.s.vin,
    ...changes,
  });
}

/** From a fresh install to the detail screen of a recording of these samples. */
export async function openSeededRecording({ page, app }, samples, changes) {
  await app.startWith(CARS.s);
  const recording = await seedRecording(page, samples, changes);
  await app.goToTab('Recordings');
  await page.getByRole('button', { name: /^(Drive|Charge)/ }).click();
  await expect(page.getByText(/ · [\d,]+ samples?$/)).toBeVisible();
  return recording;
}

export const readStoredSamples = (page, recordingId) =>
  page.evaluate(async id => {
    const samples = [];
    await window.preview.services.database.samples.eachBlock(id, block =>
      samples.push(...block),
    );
    return samples;
  }, recordingId);
