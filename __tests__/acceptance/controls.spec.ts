import { CARS, expect, test } from './support';
import { getCommandTile } from './support/controls';
import { answerDialog, getAlert } from './support/locators';

const { vin } = CARS.s;

/** Drags the thumb between two fractions of the track, and leaves the mouse button down. */
async function dragThumb(page, slider, fromFraction, toFraction) {
  const thumbWidth = 24;
  await slider.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await slider.boundingBox();
  const getX = fraction => x + thumbWidth / 2 + fraction * (width - thumbWidth);
  await page.mouse.move(getX(fromFraction), y + height / 2);
  await page.mouse.down();
  await page.mouse.move(getX(toFraction), y + height / 2, { steps: 10 });
}

test.beforeEach(async ({ app, phone }) => {
  await phone.setSpeed(0);
  await app.startWith(CARS.s);
  await app.goToTab('Controls');
});

test('acceptance 3: Lock on a sleeping car asks to wake it, and the log shows ok', async ({
  page,
  phone,
  control,
}) => {
  control.sleep(vin);
  await getCommandTile(page, 'Lock').click();
  await expect(page.getByRole('dialog', { name: 'Wake car?' })).toBeVisible();
  expect(control.requests('wake_up')).toEqual([]);

  await answerDialog(page, 'Wake car?', 'Wake');
  await expect(getCommandTile(page, 'Lock')).toContainText('Waking…');
  await phone.advance(10_000);

  await expect(getAlert(page, 'Car locked')).toBeVisible();
  expect(control.commands(vin)).toEqual([
    { name: 'door_lock', body: {}, route: 'plain' },
  ]);
  await page.getByRole('button', { name: 'Command log' }).click();
  await expect(page.getByText('OK', { exact: true })).toBeVisible();
});

test('acceptance 4: the charge limit dragged to 45 snaps to 50 and sends 50', async ({
  page,
  control,
}) => {
  const slider = page.getByRole('slider', { name: 'Charge limit' });
  await expect(slider).toHaveAttribute('aria-valuetext', '80 %');

  await dragThumb(page, slider, 0.8, 0.45);
  expect(control.commands(vin)).toEqual([]);
  await page.mouse.up();

  await expect(getAlert(page, 'Charge limit set to 50 %')).toBeVisible();
  await expect(slider).toHaveAttribute('aria-valuetext', '50 %');
  expect(control.commands(vin)).toEqual([
    { name: 'set_charge_limit', body: { percent: 50 }, route: 'plain' },
  ]);
});

test('acceptance 5: 20 km from the garage, the opener warns, sends and shows the result', async ({
  page,
  app,
  control,
}) => {
  await getCommandTile(page, 'Garage opener').click();
  await page.getByRole('button', { name: 'Save this place' }).click();
  await expect(getAlert(page, 'Garage saved')).toBeVisible();
  control.moveAway(vin, 20);
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByText(/20\.0\s*km/)).toBeVisible();
  await app.expectAccessible();

  await page.getByRole('button', { name: 'Trigger' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    /may open or close.*The car is 20.0 km from the garage/s,
  );
  expect(control.commands(vin)).toEqual([]);
  await answerDialog(page, 'Trigger the garage opener?', 'Trigger');

  await expect(getAlert(page, 'Signal sent')).toBeVisible();
  expect(control.commands(vin)).toMatchObject([{ name: 'trigger_homelink' }]);
});

test('a tile shows its result, then the new state', async ({ page, phone }) => {
  const tile = getCommandTile(page, 'Unlock');
  await tile.click();
  await answerDialog(page, 'Unlock the car?', 'Unlock');
  await expect(tile).toContainText('Done');

  await phone.advance(7_000);
  await expect(tile).toContainText('Unlocked');
});

test('a double tap sends one command', async ({ page, phone, control }) => {
  await getCommandTile(page, 'Horn').dblclick();
  await phone.advance(7_000);
  expect(control.commands(vin)).toMatchObject([{ name: 'honk_horn' }]);
});

test('a refused seat level is reverted, and is accepted once the climate is on', async ({
  page,
  phone,
  control,
}) => {
  const seat = page.getByRole('radio', { name: 'Front right seat heater' });
  const high = page.getByRole('radio', { name: 'High', exact: true });
  await seat.click();
  await high.click();
  await expect(getAlert(page, 'Turn the climate on first.')).toBeVisible();
  await expect(seat).toContainText('Off');

  await page.getByRole('switch', { name: 'Climate' }).click();
  await phone.advance(2_000);
  await high.click();
  await expect(getAlert(page, 'Front right seat heater: High')).toBeVisible();
  await expect(seat).toContainText('High');
  expect(control.state(vin).seatHeat).toEqual({ 1: 3 });
});

test('offline, every kind of control is disabled', async ({ page, phone }) => {
  await phone.setAirplaneMode();
  await expect(getCommandTile(page, 'Lock')).toBeDisabled();
  await expect(page.getByRole('switch', { name: 'Climate' })).toBeDisabled();
  await expect(
    page.getByRole('slider', { name: 'Temperature' }),
  ).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Low' })).toBeDisabled();
  await getCommandTile(page, 'Garage opener').click();
  await expect(page.getByRole('button', { name: 'Trigger' })).toBeDisabled();
});
