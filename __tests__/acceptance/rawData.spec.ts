import { CARS, expect, test } from './support';
import {
  answerDialog,
  getButton,
  pressButton,
  selectMenuItem,
} from './support/locators';

const { vin, id } = CARS.s;

const selectSource = (page, source) => selectMenuItem(page, /^Show: /, source);

test.beforeEach(async ({ page, app, phone }) => {
  await phone.setSpeed(0);
  await app.startWith(CARS.s);
  await pressButton(page, /^Raw data/);
});

test('a group expands to its values', async ({ page, app }) => {
  await pressButton(page, /^charge_state/);
  await expect(getButton(page, /^battery_level 72 72\s%/)).toBeVisible();
  await app.expectAccessible();
});

test('a search filters the rows until it is cleared', async ({ page }) => {
  await page.getByRole('searchbox').fill('ODOMETER');
  await expect(
    getButton(page, /^odometer [\d.]+ 148,216\.\d km/),
  ).toBeVisible();
  await expect(getButton(page, /^charge_state/)).toBeHidden();

  await page.getByRole('searchbox').fill('no such key');
  await pressButton(page, 'Show everything');
  await expect(getButton(page, /^charge_state/)).toBeVisible();
});

test('a tap copies a long id with every digit', async ({ page, phone }) => {
  await page.getByRole('searchbox').fill(id);
  await pressButton(page, new RegExp(`^id ${id}`));
  await expect.poll(phone.state).toMatchObject({ clipboard: id });
});

test('the Changed filter shows only the values that a refresh changed', async ({
  page,
  phone,
  control,
}) => {
  await phone.advance(1_000);
  control.set(vin, { chargeLimit: 90 });
  await pressButton(page, 'Refresh');
  await page.getByRole('checkbox', { name: 'Changed since' }).click();
  await expect(
    getButton(page, /^charge_limit_soc 90 90\s% was 80/),
  ).toBeVisible();
  await expect(getButton(page, /^battery_level/)).toBeHidden();
});

test('a shared file masks tokens, VIN and position by default', async ({
  page,
  app,
  phone,
}) => {
  await pressButton(page, 'Share');
  await app.expectAccessible();
  await answerDialog(page, 'Share all data', 'Share');
  const file = await phone.saveSharedFile();
  expect(file.mimeType).toBe('application/json');
  expect(file.text).not.toContain(vin);
  expect(JSON.parse(file.text).response).toMatchObject({
    tokens: '***',
    charge_state: { battery_level: 72 },
    drive_state: { latitude: '***', longitude: '***' },
  });
});

test('a copy with masking off still masks the tokens', async ({
  page,
  phone,
}) => {
  await pressButton(page, 'Copy all');
  await page.getByRole('switch', { name: 'Mask VIN and position' }).click();
  await answerDialog(page, 'Copy all data', 'Copy');
  await expect
    .poll(phone.state)
    .toMatchObject({ clipboard: expect.stringContaining(`"id": ${id}`) });
  const { clipboard } = await phone.state();
  expect(JSON.parse(clipboard).response).toMatchObject({
    vin,
    tokens: '***',
    drive_state: { latitude: expect.any(Number) },
  });
});

test('chargers, release notes and service data are read on request', async ({
  page,
  phone,
  control,
}) => {
  expect(control.requests('nearby_charging_sites')).toEqual([]);
  await selectSource(page, 'Nearby chargers');
  await page.getByRole('searchbox').fill('ring road');
  await expect(page.getByText('"Ring road south"')).toBeVisible();
  expect(control.requests('nearby_charging_sites')).toHaveLength(1);

  await selectSource(page, 'Release notes');
  await expect(page.getByText('Charging in the cold')).toBeVisible();

  control.sleep(vin);
  await selectSource(page, 'Service data');
  await pressButton(page, 'Wake');
  await phone.advance(12_000);
  await expect(page.getByText('"not_in_service"')).toBeVisible();
});
