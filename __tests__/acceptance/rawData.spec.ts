import { CARS, expect, test } from './support';

const { vin, id } = CARS.s;

const button = (scope, name) => scope.getByRole('button', { name });

async function show(page, source) {
  await button(page, /^Show: /).click();
  await page.getByRole('menuitem', { name: source }).click();
}

test.beforeEach(async ({ page, app }) => {
  await app.startWith(CARS.s);
  await button(page, 'Raw data').click();
});

test('Raw data opens groups, searches, converts and shows what changed', async ({ page, app, phone, control }) => {
  await button(page, /^charge_state/).click();
  await expect(button(page, 'battery_level 72 72 %').first()).toBeVisible();
  await app.expectAccessible();

  const search = page.getByRole('searchbox');
  await search.fill('ODOMETER');
  await expect(button(page, /^odometer [\d.]+ 148,216\.\d km/)).toBeVisible();
  await expect(button(page, /^charge_state/)).toBeHidden();

  await search.fill(id);
  await button(page, new RegExp(`^id ${id}`)).click();
  expect((await phone.state()).clipboard).toBe(id);

  await search.fill('no such key');
  await button(page, 'Show everything').click();

  control.set(vin, { chargeLimit: 90 });
  await button(page, 'Refresh').click();
  await page.getByRole('checkbox', { name: 'Changed since' }).click();
  await expect(button(page, 'charge_limit_soc 90 90 % was 80')).toBeVisible();
  await expect(button(page, /^battery_level/)).toBeHidden();
});

test('Raw data leaves the app without tokens, and by default without VIN and position', async ({ page, app, phone }) => {
  await button(page, 'Share').click();
  await app.expectAccessible();
  await button(page.getByRole('dialog'), 'Share').click();
  const file = await phone.saveSharedFile();
  expect(file.mimeType).toBe('application/json');
  expect(file.text).not.toContain(vin);
  expect(JSON.parse(file.text).response).toMatchObject({
    tokens: '***',
    charge_state: { battery_level: 72 },
    drive_state: { latitude: '***', longitude: '***' },
  });

  await button(page, 'Copy all').click();
  await page.getByRole('switch', { name: 'Mask VIN and position' }).click();
  await button(page.getByRole('dialog'), 'Copy').click();
  const { clipboard } = await phone.state();
  expect(clipboard).toContain(`"id": ${id}`);
  expect(JSON.parse(clipboard).response).toMatchObject({ vin, tokens: '***', drive_state: { latitude: expect.any(Number) } });
});

test('chargers, release notes and service data are read on request', async ({ page, phone, control }) => {
  expect(control.requests('nearby_charging_sites')).toEqual([]);
  await show(page, 'Nearby chargers');
  await page.getByRole('searchbox').fill('ring road');
  await expect(page.getByText('"Ring road south"')).toBeVisible();
  expect(control.requests('nearby_charging_sites')).toHaveLength(1);

  await show(page, 'Release notes');
  await expect(page.getByText('Charging in the cold')).toBeVisible();

  control.sleep(vin);
  await show(page, 'Service data');
  await button(page, 'Wake').click();
  await phone.advance(12_000);
  await expect(page.getByText('"not_in_service"')).toBeVisible();
});
