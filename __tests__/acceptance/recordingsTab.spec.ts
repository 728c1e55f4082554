import { aRecording } from '../support/builders';
import { CARS, expect, test } from './support';
import { getButton } from './support/locators';

test.beforeEach(async ({ app }) => {
  await app.startWith(CARS.s);
  await app.goToTab('Recordings');
});

test('a long car name leaves the route thumbnail square', async ({ page }) => {
  const recording = aRecording({
    vin: CARS.s.vin,
    thumbnail: [
      [48, 11],
      [48.1, 11.1],
    ],
  });
  await page.evaluate(async drive => {
    const { cars, database } = window.preview.services;
    const { vehicles, reload } = cars.getState();
    const vehicle = vehicles.find(({ vin }) => vin === drive.vin);
    const displayName = 'Long name '.repeat(6);
    await reload(() => database.vehicles.save([{ ...vehicle, displayName }]));
    await database.recordings.save(drive);
  }, recording);
  const thumbnail = getButton(page, /^Drive.*Long name/).locator('svg');
  const { width, height } = await thumbnail.boundingBox();
  expect(width).toBe(height);
});
