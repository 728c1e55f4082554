import { CARS, expect, test } from './support';
import { getCommandTile } from './support/controls';
import { setUpFleet } from './support/fleet';
import { answerDialog, getAlert, pressButton } from './support/locators';

const { vin } = CARS.three;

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
  await getCommandTile(page, 'Lock').click();
  await expect(getAlert(page, 'takes only signed commands')).toBeVisible();
  await expect(getCommandTile(page, 'Lock')).toBeHidden();

  await pressButton(page, 'Set up a key');
  await pressButton(page, 'Start pairing');
  await expect.poll(() => control.keyStatus(vin).waitingForCard).toBe(true);
  await app.expectAccessible();
  control.tapKeyCard(vin);
  await expect(page.getByText('Paired with Blue Comet')).toBeVisible();
  await app.goBack();

  await phone.setAirplaneMode();
  await getCommandTile(page, 'Lock').click();
  await expect(getAlert(page, 'Car locked')).toBeVisible();
  expect(control.state(vin).locked).toBe(true);
  expect(control.commands(vin)).toEqual([
    { name: 'door_lock', body: {}, route: 'bluetooth' },
  ]);
  await pressButton(page, /^Command log/);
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
  await pressButton(page, 'Set up a key');
  await pressButton(page, /Fleet API/);
  await setUpFleet({ page, app, phone }, CARS.three);
  await app.goBack();
  await app.goBack();

  await getCommandTile(page, 'Lock').click();
  await expect(getAlert(page, 'Car locked')).toBeVisible();
  await getCommandTile(page, 'Garage opener').click();
  await pressButton(page, 'Trigger');
  await answerDialog(page, 'Trigger the garage opener?', 'Trigger');
  await expect(getAlert(page, 'Signal sent')).toBeVisible();

  expect(control.state(vin)).toMatchObject({ locked: true, garageOpen: true });
  expect(control.commands(vin)).toMatchObject([
    { name: 'door_lock', route: 'fleet' },
    { name: 'trigger_homelink', route: 'fleet' },
  ]);
  await app.goBack();
  await pressButton(page, /^Command log/);
  await expect(page.getByText(/· Fleet API$/)).toHaveCount(2);
});
