import { MINUTE } from '../../src/utils/clock';
import { CARS, expect, test } from './support';
import {
  getAlert,
  getButton,
  getGroup,
  getRadio,
  pressButton,
  selectMenuItem,
} from './support/locators';

const { vin } = CARS.s;

const getTile = (page, name) => getGroup(page, name).first();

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
    Promise.all(names.map(name => expect(getTile(page, name)).toBeVisible()));

  await app.startWith(CARS.s);
  await expectTiles(
    'Rated range: 322 km',
    'Odometer: 1,609 km',
    'Inside: 20 °C',
    'Outside: -5 °C',
  );

  await app.goToTab('Settings');
  await getRadio(page, 'mi').click();
  await getRadio(page, '°F').click();
  await app.goToTab('Dashboard');
  await expectTiles(
    'Rated range: 200 mi',
    'Odometer: 1,000 mi',
    'Inside: 68 °F',
    'Outside: 23 °F',
    'Position: not available',
  );
  await expect(getTile(page, 'Inside: 68 °F')).toContainText('68 °F');
});

test('acceptance 10: offline, the last reading shows with its age and controls are disabled', async ({
  page,
  app,
  phone,
  control,
}) => {
  await phone.setSpeed(0);
  await app.signIn();
  await expect(page.getByText('Battery, just now')).toHaveCount(3);

  await phone.setAirplaneMode();
  await phone.advance(3 * MINUTE);
  await app.openCar(CARS.s);

  const banner = getAlert(page, 'Offline');
  await expect(banner).toBeVisible();
  await expect(getTile(page, 'Battery level: 72 %')).toBeVisible();
  await expect(page.getByText('Updated 3 min ago')).toBeVisible();
  await app.expectAccessible();

  await pressButton(page, 'Controls');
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

test('the Dashboard names an open trunk', async ({ page, app, control }) => {
  control.set(vin, { rearTrunkOpen: true });
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.startWith(CARS.s);
  await expect(page.getByText('Rear trunk open')).toBeVisible();
  await app.expectAccessible();
});

test('a tyre with no reading is not available', async ({
  page,
  app,
  control,
}) => {
  control.set(vin, { tyresBar: [2.9, null, 2.9, 2.8] });
  await app.startWith(CARS.s);
  await expect(getTile(page, 'Front right: not available')).toBeVisible();
  await expect(getTile(page, 'Rear right: 2.80 bar')).toBeVisible();
  await app.expectAccessible();
});

test('a sleeping car is read only after Wake, which times out after a minute', async ({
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

  await pressButton(page, 'Wake');
  await phone.advance(61_000);
  await expect(page.getByText('Car did not wake')).toBeVisible();

  control.set(vin, { inCoverage: true });
  await pressButton(page, 'Wake');
  await phone.advance(12_000);
  await expect(getTile(page, 'Battery level: 72 %')).toBeVisible();
  await expect(
    page.getByRole('status', { name: 'Car status: Online' }),
  ).toBeVisible();
  await expect(getButton(page, 'Wake')).toBeHidden();
});

test('the header switches cars, and the choice persists across a relaunch', async ({
  page,
  app,
}) => {
  await app.startWith(CARS.s);
  await selectMenuItem(page, 'Switch car: Silver Arrow', 'Blue Comet');
  await expect(getTile(page, 'Battery level: 64 %')).toBeVisible();

  await app.reload();
  await selectMenuItem(page, 'Switch car: Blue Comet', 'All cars');
  await app.openCar(CARS.x);
  await expect(page.getByText('2020 Model X')).toBeVisible();
});
