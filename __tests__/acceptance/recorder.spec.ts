import { MINUTE, SECOND } from '../../src/utils/clock';
import { CARS, expect, test } from './support';

const { vin, name } = CARS.s;

const press = (within, label) =>
  within.getByRole('button', { name: label, exact: true }).click();

const rowsOf = page => page.getByRole('button', { name: /^Drive/ });

async function startDrive({ page, app, control }, source) {
  await app.startWith(CARS.s);
  await app.goToTab('Recordings');
  control.drive(vin);
  await page.getByRole('radio', { name: source }).click();
  await press(page, 'Start recording');
  await press(
    page.getByRole('dialog', { name: 'Keep recording in the background' }),
    'Continue',
  );
  const card = page.getByRole('group', { name });
  await expect(card).toContainText(new RegExp(`${source} · [1-9]\\d* sample`));
  return card;
}

const sampleTimes = page =>
  page.evaluate(async () => {
    const { recordings, samples } = window.preview.services.database;
    const [{ id }] = await recordings.list();
    const times = [];
    await samples.eachBlock(id, block =>
      times.push(...block.map(({ t }) => t)),
    );
    return times;
  });

for (const dozes of [false, true]) {
  const how = dozes ? ', with timers frozen' : '';
  test(`acceptance 6: samples cover 15 minutes in the background${how}`, async ({
    page,
    app,
    phone,
    control,
  }) => {
    const card = await startDrive({ page, app, control }, 'Polling');
    await phone.setSwitches({ dozes });
    const from = await phone.now();
    await phone.background();
    await phone.advance(15 * MINUTE);
    await expect(
      page.getByRole('dialog', { name: 'Lock screen' }),
    ).toContainText(new RegExp(`${name}: [1-9][\\d.]+ km`));
    const times = await sampleTimes(page);
    expect(times[0]).toBeLessThanOrEqual(from);
    expect(times.at(-1)).toBeGreaterThan(from + 15 * MINUTE - 16 * SECOND);
    const steps = times.slice(1).map((t, index) => t - times[index]);
    expect(Math.max(...steps)).toBeLessThan(16 * SECOND);

    await phone.foreground();
    await press(card, 'Stop');
    await expect(rowsOf(page)).toContainText('15 min');
    expect(await phone.state()).toMatchObject({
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
  const card = await startDrive({ page, app, control }, 'Polling');
  await phone.advance(3 * MINUTE);
  control.park(vin);
  await phone.advance(9 * MINUTE);
  await expect(card).toContainText('Parked.');
  await phone.advance(MINUTE + 25 * SECOND);
  await expect(card).toBeHidden();
  await expect(rowsOf(page)).toContainText(/[1-9]\.\d km3 min.*Completed/);
});

test('acceptance 11: after six drops of the stream, the recording goes on by polling', async ({
  page,
  app,
  phone,
  control,
}) => {
  const card = await startDrive({ page, app, control }, 'Streaming');
  await phone.setSpeed(0);
  for (const backoffS of [1, 3, 7, 15, 30, 0]) {
    await expect.poll(control.openStreams).toBe(1);
    control.dropStream();
    await expect.poll(control.openStreams).toBe(0);
    await phone.advance((backoffS + 3) * SECOND);
  }
  await expect(card).toContainText('Stream lost, polling instead');
  const before = (await sampleTimes(page)).length;
  await phone.advance(MINUTE);
  expect((await sampleTimes(page)).length - before).toBeGreaterThanOrEqual(5);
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
  await startDrive({ page, app, control }, 'Polling');
  await expect(
    page
      .getByRole('alert')
      .filter({ hasText: 'Recording works only in the foreground' }),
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
  await startDrive({ page, app, control }, 'Polling');
  await press(page, 'Try again');
  await press(page, 'Open settings');
  await press(page, 'Try again');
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
  await startDrive({ page, app, control }, 'Polling');
  await phone.advance(2 * MINUTE);
  await app.reload();
  await expect(page.getByText('A recording was cut short.')).toBeVisible();
  await press(page, 'Got it');
  await app.goToTab('Recordings');
  await expect(rowsOf(page)).toContainText(/2 min.*Failed/);
  await app.expectAccessible();
});

test('a swipe deletes a recording after confirmation', async ({
  page,
  app,
  control,
}) => {
  await press(await startDrive({ page, app, control }, 'Polling'), 'Stop');
  const row = rowsOf(page);
  await row.hover({ position: { x: 250, y: 30 } });
  const { x, y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 30, { steps: 12 });
  await page.mouse.up();
  await press(page, 'Delete');
  await press(
    page.getByRole('dialog', { name: 'Delete this drive?' }),
    'Delete',
  );
  await expect(page.getByText('No recordings yet')).toBeVisible();
  expect(await app.query('SELECT 1 FROM samples')).toEqual([]);
});
