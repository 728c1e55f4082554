import { FLEET_APP } from '../../dev/service/accounts';
import { CARS, expect, test } from './support';
import { expandGroup } from './support/controls';
import { answerDialog, getAlert } from './support/locators';

const { vin } = CARS.x;

test.beforeEach(async ({ app }) => {
  await app.startWith(CARS.x);
  await app.goToTab('Controls');
});

test('a switch that needs a PIN asks for it, and the log never holds it', async ({
  page,
  app,
  control,
}) => {
  await expandGroup(page, 'Drivers and PINs');
  await expect(page.getByRole('switch', { name: 'Guest Mode' })).toHaveCount(0);
  await page.getByRole('switch', { name: 'Valet Mode' }).click();
  await page.getByLabel('Four-digit PIN').fill('09');
  await answerDialog(page, 'Valet Mode', 'Turn on');
  await expect(page.getByText('Enter four digits.')).toBeVisible();

  await page.getByLabel('Four-digit PIN').fill('0937');
  await answerDialog(page, 'Valet Mode', 'Turn on');

  await expect(getAlert(page, 'Valet Mode is on')).toBeVisible();
  expect(control.state(vin)).toMatchObject({ valet: true, valetPin: '0937' });
  expect(await app.query('SELECT params FROM commandLog')).toEqual([
    { params: '{"on":true}' },
  ]);
  await app.expectAccessible();
});

test('a destination that could not be sent is still there to send again', async ({
  page,
  phone,
  control,
}) => {
  await phone.setSpeed(0);
  const row = page.getByRole('button', { name: 'Send a destination' });
  await expandGroup(page, 'Navigation and media');
  await row.click();
  await page.getByLabel('Address, place or map link').fill('1 Lake Road');
  control.failNext('command/share', { status: 400 });
  await answerDialog(page, 'Send a destination', 'Send to car');
  await expect(row).toContainText('Failed');

  await phone.advance(1_000);
  await row.click();
  await answerDialog(page, 'Send a destination', 'Send to car');
  await expect(getAlert(page, 'Destination sent')).toBeVisible();
  expect(control.state(vin).destination.name).toBe('1 Lake Road');
});

test('a departure is set in a form, and summarized on its switch', async ({
  page,
  phone,
  control,
}) => {
  await expandGroup(page, 'Schedules');
  await page.getByRole('switch', { name: 'Scheduled departure' }).click();
  await page
    .getByRole('radiogroup', { name: 'Precondition' })
    .getByRole('radio', { name: 'Weekdays' })
    .click();
  await answerDialog(page, 'Scheduled departure', 'Send to car');

  await expect(getAlert(page, 'Departure is scheduled')).toBeVisible();
  expect(control.state(vin)).toMatchObject({
    scheduleMode: 'DepartBy',
    departureMinute: 450,
    preconditioningWeekdaysOnly: true,
  });
  await phone.advance(7_000);
  await expect(page.getByText(/^Ready by 07:30/)).toBeVisible();
});

test('over the Fleet API, a charge schedule is added, switched off and removed', async ({
  page,
  app,
  phone,
  control,
}) => {
  const connected = page.evaluate(
    async credentials => {
      const fleet = window.preview.services.fleet.getState();
      await fleet.saveCredentials(credentials);
      await fleet.register();
      await fleet.signIn();
    },
    { ...FLEET_APP, redirectUri: 'tesla://auth/callback', region: 'na' },
  );
  await app.chooseLogin();
  await connected;
  control.closeOwnerApi();
  await phone.advance(120_000);

  await expandGroup(page, 'Schedules');
  await page.getByRole('button', { name: 'Schedule charging' }).click();
  await page.getByRole('radio', { name: 'Both' }).click();
  await page.getByRole('checkbox', { name: 'Fri' }).click();
  await answerDialog(page, 'Charge schedule', 'Send to car');
  await expect(getAlert(page, 'Schedule saved')).toBeVisible();

  await page.getByRole('switch', { name: 'Starts 22:00 · Ends 06:00' }).click();
  await expect(getAlert(page, 'Schedule saved, and off')).toBeVisible();
  expect(control.state(vin).chargeSchedules).toMatchObject([
    { days_of_week: 30, start_time: 1320, end_time: 360, enabled: false },
  ]);

  await page.getByRole('button', { name: 'Edit: Starts 22:00' }).click();
  await answerDialog(page, 'Charge schedule', 'Remove this schedule');
  await answerDialog(page, 'Remove this schedule?', 'Remove');
  await expect(page.getByRole('switch', { name: 'Starts' })).toHaveCount(0);
  expect(control.state(vin).chargeSchedules).toEqual([]);
});
