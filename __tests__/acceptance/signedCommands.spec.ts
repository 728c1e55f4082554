import { CARS, expect, test } from './support';
import { answer, tile, toast } from './support/controls';
import { setUpFleet } from './support/fleet';

const { vin } = CARS.three;

const clickButton = (page, name) => page.getByRole('button', { name }).click();

test('a Model 3 refuses Lock, is paired, then locks over Bluetooth in airplane mode', async ({
  page,
  app,
  phone,
  control,
}) => {
  control.setListedSigning(vin, 'allowed');
  control.set(vin, { locked: false });
  await app.startWith(CARS.three);
  await app.goToTab('Controls');
  await tile(page, 'Lock').click();
  await expect(toast(page, 'takes only signed commands')).toBeVisible();
  await expect(tile(page, 'Lock')).toBeHidden();

  await clickButton(page, 'Set up a key');
  await clickButton(page, 'Start pairing');
  await expect.poll(() => control.keyStatus(vin).waitingForCard).toBe(true);
  await app.expectAccessible();
  control.tapKeyCard(vin);
  await expect(page.getByText('Paired with Blue Comet')).toBeVisible();
  await app.goBack();

  await phone.setAirplaneMode();
  await tile(page, 'Lock').click();
  await expect(toast(page, 'Car locked')).toBeVisible();
  expect(control.state(vin).locked).toBe(true);
  expect(control.commands(vin)).toEqual([
    { name: 'door_lock', body: {}, route: 'bluetooth' },
  ]);
  await clickButton(page, 'Command log');
  await expect(page.getByText(/· Bluetooth$/)).toBeVisible();
});

test('out of Bluetooth range, Lock and the garage opener go over the Fleet API', async ({
  page,
  app,
  phone,
  control,
}) => {
  control.setBluetoothRange(vin, false);
  control.set(vin, { locked: false });
  await app.startWith(CARS.three);
  await app.goToTab('Controls');
  await clickButton(page, 'Set up a key');
  await clickButton(page, 'Fleet API');
  await setUpFleet({ page, app, phone }, CARS.three);
  await app.goBack();
  await app.goBack();

  await tile(page, 'Lock').click();
  await expect(toast(page, 'Car locked')).toBeVisible();
  await tile(page, 'Garage opener').click();
  await clickButton(page, 'Trigger');
  await answer(page, 'Trigger the garage opener?', 'Trigger');
  await expect(toast(page, 'Signal sent')).toBeVisible();

  expect(control.state(vin)).toMatchObject({ locked: true, garageOpen: true });
  expect(control.commands(vin)).toMatchObject([
    { name: 'door_lock', route: 'fleet' },
    { name: 'trigger_homelink', route: 'fleet' },
  ]);
  await app.goBack();
  await clickButton(page, 'Command log');
  await expect(page.getByText(/· Fleet API$/)).toHaveCount(2);
});
