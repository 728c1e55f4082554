import Papa from 'papaparse';
import { driveSamples } from '../../dev/demo/samples';
import { SECOND } from '../../src/utils/clock';
import { CARS, expect, test } from './support';
import { getButton, pressButton } from './support/locators';
import { openSeededRecording, readStoredSamples } from './support/recordings';

test('acceptance 9: the samples CSV has a header row and one row per sample', async ({
  page,
  app,
  phone,
  control,
}) => {
  await app.startWith(CARS.s);
  await app.goToTab('Recordings');
  control.drive(CARS.s.vin);
  await pressButton(page, 'Start recording');
  await pressButton(page, 'Continue');
  await expect(getButton(page, 'Stop')).toBeVisible();
  await phone.advance(20 * SECOND);
  await pressButton(page, 'Stop');
  await page.getByRole('button', { name: /^Drive/ }).click();

  await pressButton(page, 'Export');
  await page.getByRole('radio', { name: 'CSV samples' }).click();
  await app.expectAccessible();
  await pressButton(page, 'Share CSV');
  const file = await phone.saveSharedFile();

  const [{ id }] = await app.query('SELECT id FROM recordings');
  const samples = await readStoredSamples(page, id);
  const [header, ...rows] = Papa.parse(file.text, {
    skipEmptyLines: true,
  }).data;
  expect(file.mimeType).toBe('text/csv');
  expect(header).toEqual(expect.arrayContaining(['Time', 'Power (kW)']));
  expect(samples.length).toBeGreaterThan(10);
  expect(rows.map(([time]) => Date.parse(time))).toEqual(
    samples.map(sample => sample.t),
  );
});

test('the PDF report shows the route and charts in the app’s font', async ({
  page,
  app,
}) => {
  await openSeededRecording({ page, app }, driveSamples({ minutes: 5 }));
  await pressButton(page, 'Export');
  await page.getByRole('radio', { name: 'PDF report' }).click();
  await pressButton(page, 'Share PDF');

  const report = page.frameLocator('iframe[title="Page to print"]');
  await expect(report.getByRole('img', { name: 'Route' })).toBeVisible();
  await expect(report.getByRole('img', { name: 'Speed' })).toBeVisible();
  const getFontStatuses = () =>
    report
      .locator('body')
      .evaluate(() => Array.from(document.fonts, font => font.status));
  await expect.poll(getFontStatuses).toEqual(['loaded', 'loaded']);
});
