import { writeTessie } from '../../dev/loggers/csv';
import { simulateDay } from '../../dev/loggers/simulatedDay';
import {
  buildTeslaMateTables,
  writeTeslaMate,
} from '../../dev/loggers/teslaMate';
import { CARS, expect, test } from './support';
import { getButton, pressButton } from './support/locators';

const PASSPHRASE = 'correct horse';

const createUpload = (name, text) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(text),
});

test('signed out, an import asks for zone and car, previews, and lists its recordings', async ({
  page,
  app,
  phone,
}) => {
  const text = writeTessie(simulateDay(), 'America/New_York', 'EDT');
  await pressButton(page, 'Your data');
  await phone.pickFiles(getButton(page, 'Choose files'), [
    createUpload('tessie.csv', text),
  ]);

  await pressButton(page, /Choose a time zone/);
  await page
    .getByRole('searchbox', { name: 'City or country' })
    .fill('new york');
  await pressButton(page, /America\/New York/);
  await pressButton(page, 'Continue');
  await expect(page.getByText('A VIN has 17 letters and digits')).toBeVisible();
  await page.getByRole('textbox', { name: 'VIN' }).fill('5yj3e1ea0kf000999');
  await app.expectAccessible();
  await pressButton(page, 'Continue');

  await expect(page.getByRole('group', { name: 'Drives: 2' })).toBeVisible();
  expect(await app.query('SELECT id FROM recordings')).toEqual([]);
  await pressButton(page, 'Import 3 recordings');
  await pressButton(page, 'View recordings');
  await expect(getButton(page, /Model 3 000999/)).toHaveCount(3);
});

test('a backup restores the deleted recordings', async ({
  page,
  app,
  phone,
}) => {
  test.slow();
  const dump = writeTeslaMate(buildTeslaMateTables(simulateDay(), CARS.s.vin));
  const selectRecordings = () =>
    app.query('SELECT * FROM recordings ORDER BY id');
  await phone.setSpeed(0);
  await app.startWith(CARS.s);
  await app.goToTab('Settings');
  await pressButton(page, /Last backup: Never/);
  await phone.pickFiles(getButton(page, 'Choose files'), [
    createUpload('teslamate.bck', dump),
  ]);
  await pressButton(page, 'Import 3 recordings');
  await expect(page.getByText('3 recordings imported')).toBeInViewport();
  const expectedRecordings = await selectRecordings();

  await pressButton(page, 'Back up now');
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await page.getByLabel('Passphrase again').fill(PASSPHRASE);
  await pressButton(page, 'Back up');
  const { name, mimeType, buffer } = await phone.saveSharedFile();
  await app.goBack();

  await pressButton(page, 'Delete all recordings');
  await pressButton(page, 'Delete all');
  await expect.poll(selectRecordings).toEqual([]);

  await pressButton(page, /Last backup: just now/);
  await phone.pickFiles(getButton(page, /Restore a backup/), [
    { name, mimeType, buffer },
  ]);
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await pressButton(page, 'Restore');
  await page.getByText('3 recordings restored').waitFor();
  expect(await selectRecordings()).toEqual(expectedRecordings);
  await pressButton(page, 'View recordings');
  await expect(getButton(page, /Completed$/)).toHaveCount(3);
});

test('a refused file shows the cause', async ({ page, phone }) => {
  const files = [createUpload('shopping.csv', 'name,price\nmilk,2\n')];
  await pressButton(page, 'Your data');
  await phone.pickFiles(getButton(page, /Restore a backup/), files);
  await expect(page.getByText('not an Odowatt backup')).toBeVisible();
  await phone.pickFiles(getButton(page, 'Choose files'), files);
  await expect(page.getByText('shopping.csv has no header row')).toBeVisible();
});
