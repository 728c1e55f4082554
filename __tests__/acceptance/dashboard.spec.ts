import { CARS, expect, test } from './support';

const { vin } = CARS.s;

const tile = (page, name) =>
  page.getByRole('group', { name, exact: true }).first();

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('acceptance 2: range and temperatures follow the chosen units', async ({
  page,
  app,
  control,
}) => {
  control.serveData(
    vin,
    JSON.stringify({
      response: {
        charge_state: { battery_level: 72, battery_range: 200 },
        climate_state: { inside_temp: 20, outside_temp: -5 },
        vehicle_state: { odometer: 1000 },
        gui_settings: {
          gui_distance_units: 'km/hr',
          gui_temperature_units: 'C',
        },
      },
    }),
  );
  const expectTiles = (...names) =>
    Promise.all(names.map(name => expect(tile(page, name)).toBeVisible()));

  await app.startWith(CARS.s);
  await expectTiles(
    'Rated range: 322 km',
    'Odometer: 1,609 km',
    'Inside: 20 °C',
    'Outside: -5 °C',
  );

  await app.goToTab('Settings');
  await page.getByRole('radio', { name: 'mi', exact: true }).click();
  await page.getByRole('radio', { name: '°F' }).click();
  await app.goToTab('Dashboard');
  await expectTiles(
    'Rated range: 200 mi',
    'Odometer: 1,000 mi',
    'Inside: 68 °F',
    'Outside: 23 °F',
    'Position: not available',
  );
  await expect(tile(page, 'Inside: 68 °F')).toContainText('68 °F');
});

test('acceptance 10: offline, the last reading shows with its age and controls are disabled', async ({
  page,
  app,
  phone,
  control,
}) => {
  await app.startWith(CARS.s);
  await expect(tile(page, 'Battery level: 72 %')).toBeVisible();

  await phone.setAirplaneMode();
  await phone.advance(2.5 * 3_600_000);

  const banner = page.getByRole('alert').filter({ hasText: 'Offline' });
  await expect(banner).toBeVisible();
  await expect(tile(page, 'Battery level: 72 %')).toBeVisible();
  await expect(page.getByText('Updated 2 h ago')).toBeVisible();
  await app.expectAccessible();

  await button(page, 'Controls').click();
  await expect(banner).toBeVisible();
  await expect(page.getByRole('button', { name: /^Unlock/ })).toBeDisabled();
  await expect(page.getByRole('button', { name: /^Horn/ })).toBeDisabled();
  await expect(
    page.getByRole('switch', { name: 'Sentry Mode' }),
  ).toBeDisabled();
  await expect(
    page.getByRole('slider', { name: 'Charge limit' }),
  ).toBeDisabled();

  await phone.setAirplaneMode(false);
  await expect(banner).toBeHidden();
  await expect(page.getByRole('button', { name: /^Horn/ })).toBeEnabled();
  expect(control.commands(vin)).toEqual([]);
});

test('the Dashboard names what is open, and a tyre with no reading', async ({
  page,
  app,
  control,
}) => {
  control.set(vin, { rearTrunkOpen: true, tyresBar: [2.9, null, 2.9, 2.8] });
  await app.startWith(CARS.s);
  await expect(page.getByText('Rear trunk open')).toBeVisible();
  await expect(tile(page, 'Front right: not available')).toBeVisible();
  await expect(tile(page, 'Rear right: 2.80 bar')).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.expectAccessible();
});

test('a sleeping car is read only after Wake, which gives up after a minute', async ({
  page,
  app,
  phone,
  control,
}) => {
  control.sleep(vin);
  control.set(vin, { inCoverage: false });
  await app.startWith(CARS.s);
  await expect(page.getByText('No reading yet')).toBeVisible();
  expect(control.requests('wake_up')).toEqual([]);

  await button(page, 'Wake').click();
  await phone.advance(61_000);
  await expect(page.getByText('Car did not wake')).toBeVisible();

  control.set(vin, { inCoverage: true });
  await button(page, 'Wake').click();
  await phone.advance(12_000);
  await expect(tile(page, 'Battery level: 72 %')).toBeVisible();
  await expect(
    page.getByRole('status', { name: 'Car status: Online' }),
  ).toBeVisible();
  await expect(button(page, 'Wake')).toBeHidden();
});

test('the header switches cars, and the choice outlives the app', async ({
  page,
  app,
}) => {
  await app.startWith(CARS.s);
  await button(page, 'Switch car: Silver Arrow').click();
  await page.getByRole('menuitem', { name: 'Blue Comet' }).click();
  await expect(tile(page, 'Battery level: 64 %')).toBeVisible();

  await app.reload();
  await button(page, 'Switch car: Blue Comet').click();
  await page.getByRole('menuitem', { name: 'All cars' }).click();
  await app.openCar(CARS.x);
  await expect(page.getByText('2020 Model X')).toBeVisible();
});
