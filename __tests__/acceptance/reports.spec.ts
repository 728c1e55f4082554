import { sum } from '../../src/utils/numbers';
import { parseCsv } from '../support/parsers';
import { CARS, expect, test } from './support';
import {
  getButton,
  getGroup,
  getRadio,
  pressButton,
  selectMenuItem,
} from './support/locators';

/** The distances of the drives of May 2026, straight from the database. */
async function queryMayDistances(app) {
  const rows = await app.query(
    "SELECT stats FROM recordings WHERE vin = ? AND kind = 'drive' AND day LIKE '2026-05-%'",
    [CARS.s.vin],
  );
  return rows.map(row => JSON.parse(row.stats).distanceKm);
}

test.beforeEach(async ({ app }) => {
  await app.startWith();
  await app.goToTab('Reports');
});

test('Totals show, export and open the recordings of a period', async ({
  page,
  app,
  phone,
}) => {
  await test.step('an empty period says what to do', async () => {
    await expect(
      page.getByText('Nothing recorded in this period'),
    ).toBeVisible();
    await expect(getButton(page, 'Next month')).toBeDisabled();
  });

  await app.loadDemoYear();
  const expectedKm = sum(await queryMayDistances(app));

  await test.step('a month shows its distance and change', async () => {
    await pressButton(page, 'Previous month');
    const distance = Math.round(expectedKm).toLocaleString('en-US');
    await expect(
      getGroup(page, new RegExp(`^Distance: ${distance}\\skm, .* Apr$`)),
    ).toBeVisible();
    await app.expectAccessible();
  });

  await test.step('the CSV has a row for each day', async () => {
    await pressButton(page, 'Export CSV');
    const { text } = await phone.saveSharedFile();
    const rows = parseCsv(text);
    expect(rows).toHaveLength(31);
    expect(sum(rows.map(row => Number(row['Distance (km)'])))).toBeCloseTo(
      expectedKm,
      1,
    );
  });

  await test.step('the PDF names the period', async () => {
    await pressButton(page, 'Export PDF');
    expect((await phone.saveSharedFile()).text).toContain(
      'Totals for May 2026',
    );
  });

  await test.step('a bar of the year opens that month’s recordings', async () => {
    await getRadio(page, 'Year').click();
    await selectMenuItem(page, /^Figure to chart/, 'Consumption');
    await pressButton(page, /^March: \d+\sWh\/km/);
    await pressButton(page, /Recordings of March/);
    await expect(
      page.getByRole('heading', { name: /^1 Mar 2026.*31 Mar 2026/ }),
    ).toBeVisible();
  });
});

test('the Battery report estimates health from the history', async ({
  page,
  app,
  phone,
}) => {
  await getRadio(page, 'Battery').click();

  await test.step('too little data shows the requirements and no figure', async () => {
    await expect(
      page.getByText('Too little data for an estimate'),
    ).toBeVisible();
    await expect(
      page.getByRole('progressbar', { name: 'Days with a reading' }),
    ).toBeVisible();
    await expect(getGroup(page, /^Usable capacity/)).toBeHidden();
  });

  await app.loadDemoYear();

  await test.step('an implausible as-new value is rejected', async () => {
    await expect(getGroup(page, /^Usable capacity: 7[45]\.\d/)).toBeVisible();
    await pressButton(page, /capacity when new/i);
    await page.getByRole('textbox').fill('805');
    await pressButton(page, 'Save');
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
      '150',
    );
  });

  await test.step('an as-new value with a decimal comma gives the health', async () => {
    await page.getByRole('textbox').fill('80,2');
    await pressButton(page, 'Save');
    await expect(
      getGroup(page, /^Battery health: 93\.\d\s%.* of 80\.2\skWh/),
    ).toBeVisible();
    await app.expectAccessible();
  });

  await test.step('a trend can be charted against the date', async () => {
    await selectMenuItem(page, /^Capacity trend against/, 'Date');
    await expect(
      page.getByRole('img', { name: 'Usable capacity by date' }),
    ).toBeVisible();
  });

  await test.step('the PDF identifies the car and states its limits', async () => {
    await pressButton(page, 'Export PDF');
    const { text } = await phone.saveSharedFile();
    expect(text).toContain(CARS.s.vin);
    expect(text).toContain('Evidence, not proof');
  });

  await test.step('the CSV lists the readings', async () => {
    await pressButton(page, 'Export CSV');
    const { text } = await phone.saveSharedFile();
    const rows = parseCsv(text);
    expect(rows.length).toBeGreaterThan(300);
    expect(rows[0]['Usable capacity (kWh)']).toMatch(/^7\d\b/);
  });
});
