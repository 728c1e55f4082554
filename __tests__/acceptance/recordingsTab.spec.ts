import { aRecording } from '../support/builders';
import { CARS, expect, test } from './support';
import {
  answerDialog,
  getButton,
  getGroup,
  pressButton,
} from './support/locators';

test.beforeEach(async ({ app }) => {
  await app.startWith(CARS.s);
  await app.goToTab('Recordings');
});

async function recordParkedCar(page) {
  await pressButton(page, 'Start recording');
  await answerDialog(page, 'Keep recording in the background', 'Continue');
  await expect(getGroup(page, 'Speed: Parked')).toBeVisible();
}

test('a double tap on Stop leaves automatic start off', async ({ page }) => {
  await recordParkedCar(page);
  await getButton(page, 'Stop').dblclick({ delay: 100 });
  await pressButton(page, 'Start recording');
  await expect(getButton(page, 'Stop')).toBeVisible();
  await expect(
    page.getByRole('switch', { name: 'Automatic start' }),
  ).not.toBeChecked();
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
