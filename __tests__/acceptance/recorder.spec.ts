import { MINUTE, SECOND } from '../../src/utils/clock';
import { CARS, expect, test } from './support';
import { answerDialog, getAlert, pressButton } from './support/locators';
import { readStoredSamples } from './support/recordings';

const { vin, name } = CARS.s;

const getDriveRow = page => page.getByRole('button', { name: /^Drive/ });

async function startDrive({ page, app, phone, control }, source) {
  await phone.setSpeed(0);
  await app.startWith(CARS.s);
  await app.goToTab('Recordings');
  control.drive(vin);
  await page.getByRole('radio', { name: source }).click();
  await pressButton(page, 'Start recording');
  await answerDialog(page, 'Keep recording in the background', 'Continue');
  const card = page.getByRole('group', { name });
  await expect(card).toContainText(new RegExp(`${source} · [1-9]\\d* sample`));
  return card;
}

async function readSampleTimes({ page, app }) {
  const [{ id }] = await app.query('SELECT id FROM recordings');
  return (await readStoredSamples(page, id)).map(sample => sample.t);
}

async function dropOpenStream(control) {
  await expect.poll(control.openStreams).toBe(1);
  control.dropStream();
}

for (const dozes of [false, true]) {
  const titleSuffix = dozes ? ', with timers frozen' : '';
  test(`acceptance 6: samples cover 15 minutes in the background${titleSuffix}`, async ({
    page,
    app,
    phone,
    control,
  }) => {
    const card = await startDrive({ page, app, phone, control }, 'Polling');
    await phone.setSwitches({ dozes });
    const from = await phone.now();
    await phone.background();
    await phone.advance(15 * MINUTE);
    await expect(
      page.getByRole('dialog', { name: 'Lock screen' }),
    ).toContainText(new RegExp(`${name}: [1-9][\\d.]+ km`));
    const times = await readSampleTimes({ page, app });
    expect(times[0]).toBeLessThanOrEqual(from);
    expect(times.at(-1)).toBeGreaterThan(from + 15 * MINUTE - 16 * SECOND);
    const steps = times.slice(1).map((t, index) => t - times[index]);
    expect(Math.max(...steps)).toBeLessThan(16 * SECOND);

    await phone.foreground();
    await pressButton(card, 'Stop');
    await expect(getDriveRow(page)).toContainText('15 min');
    await expect.poll(phone.state).toMatchObject({
      notice: null,
      locationWatchers: 0,
    });
  });
}

test('acceptance 7: ten minutes parked complete the recording, with its figures', async ({
  page,
  app,
  phone,
  control,
}) => {
  const card = await startDrive({ page, app, phone, control }, 'Polling');
  await phone.advance(3 * MINUTE);
  control.park(vin);
  await phone.advance(9 * MINUTE);
  await expect(card).toContainText('Parked.');
  await phone.advance(MINUTE + 25 * SECOND);
  await expect(card).toBeHidden();
  await expect(getDriveRow(page)).toContainText(/[1-9]\.\d km3 min.*Completed/);
});

test('acceptance 11: after six drops of the stream, the recording continues by polling', async ({
  page,
  app,
  phone,
  control,
}) => {
  const card = await startDrive({ page, app, phone, control }, 'Streaming');
  for (const backoffS of [1, 3, 7, 15, 30]) {
    await dropOpenStream(control);
    await expect(card).toContainText('Reconnecting');
    await phone.advance((backoffS + 3) * SECOND);
    await expect(card).toContainText('Streaming');
  }
  await dropOpenStream(control);
  await expect(card).toContainText('Stream lost, polling instead');
  const countBefore = (await readSampleTimes({ page, app })).length;
  await phone.advance(MINUTE);
  expect(
    (await readSampleTimes({ page, app })).length - countBefore,
  ).toBeGreaterThanOrEqual(5);
  expect(control.openStreams()).toBe(0);
  await expect(card).toContainText('Recording');
});

test('with location refused, the app warns that it records only in the foreground', async ({
  page,
  app,
  phone,
  control,
}) => {
  await phone.allowLocation(false);
  await startDrive({ page, app, phone, control }, 'Polling');
  await expect(
    getAlert(page, 'Recording works only in the foreground'),
  ).toBeVisible();
  await app.expectAccessible();
});

test('after a refusal, a retry leads to the system settings and then starts the service', async ({
  page,
  app,
  phone,
  control,
}) => {
  await phone.allowLocation(false);
  await startDrive({ page, app, phone, control }, 'Polling');
  await pressButton(page, 'Try again');
  await pressButton(page, 'Open settings');
  await pressButton(page, 'Try again');
  await expect
    .poll(phone.state)
    .toMatchObject({ notice: { title: 'Recording a drive' } });
});

test('a killed recording is listed as failed', async ({
  page,
  app,
  phone,
  control,
}) => {
  await startDrive({ page, app, phone, control }, 'Polling');
  await phone.advance(2 * MINUTE);
  await app.reload();
  await expect(page.getByText('A recording was cut short.')).toBeVisible();
  await pressButton(page, 'Got it');
  await app.goToTab('Recordings');
  await expect(getDriveRow(page)).toContainText(/2 min.*Failed/);
  await app.expectAccessible();
});

test('a swipe deletes a recording after confirmation', async ({
  page,
  app,
  phone,
  control,
}) => {
  await pressButton(
    await startDrive({ page, app, phone, control }, 'Polling'),
    'Stop',
  );
  const row = getDriveRow(page);
  await row.hover({ position: { x: 250, y: 30 } });
  const { x, y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 30, { steps: 12 });
  await page.mouse.up();
  await pressButton(page, 'Delete');
  await answerDialog(page, 'Delete this drive?', 'Delete');
  await expect(page.getByText('No recordings yet')).toBeVisible();
  expect(await app.query('SELECT 1 FROM samples')).toEqual([]);
});
