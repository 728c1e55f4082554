import { CARS, expect, test } from './support';

const press = (page, name) => page.getByRole('button', { name }).click();
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

async function confirm(page, warning, name) {
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(warning);
  await press(dialog, name);
}

async function recordDrive({ page, phone, control }, { vin }) {
  const tell = action =>
    page.evaluate(
      ([name, car]) =>
        window.preview.services.recorder.getState()[name](car, 'drive'),
      [action, vin],
    );
  control.drive(vin);
  await tell('start');
  await phone.advance(20_000);
  await tell('stop');
}

test.beforeEach(({ app }) => app.startWith(CARS.s));

test('acceptance 12: after Delete all, the recordings list is empty', async ({
  page,
  app,
  phone,
  control,
}) => {
  await recordDrive({ page, phone, control }, CARS.s);
  await app.goToTab('Recordings');
  await expect(page.getByRole('button', { name: 'Completed' })).toBeVisible();

  await app.goToTab('Settings');
  await press(page, 'Delete all recordings');
  await confirm(page, 'It cannot be undone.', 'Cancel');
  expect(await app.query('SELECT id FROM recordings')).toHaveLength(1);
  await press(page, 'Delete all recordings');
  await confirm(page, 'It cannot be undone.', 'Delete all');
  await app.goToTab('Recordings');
  await expect(page.getByText('No recordings yet')).toBeVisible();
  expect(await app.query('SELECT * FROM samples')).toEqual([]);

  await app.goToTab('Settings');
  await press(page, 'Sign out');
  await confirm(page, 'leaves the app empty', 'Sign out');
  await expect.poll(() => app.query('SELECT * FROM vehicles')).toEqual([]);
});

test('recordings outlast a sign-out, and deleting them then empties the app', async ({
  page,
  app,
  phone,
  control,
}) => {
  await recordDrive({ page, phone, control }, CARS.s);
  await app.goToTab('Settings');
  await press(page, 'Sign out');
  await confirm(page, 'Your recordings stay on this phone.', 'Sign out');
  await page.getByRole('button', { name: 'Recordings', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Completed' })).toBeVisible();
  expect((await phone.state()).keychain).toEqual({});

  await press(page, 'Delete all recordings');
  await confirm(page, 'leaves the app empty', 'Delete all');
  await expect(page.getByText('No recordings yet')).toBeVisible();
  expect(await app.query('SELECT * FROM snapshots')).toEqual([]);
});

test('units and polling are kept for each car, and appearance for the app', async ({
  page,
  app,
}) => {
  const polling = page.getByRole('slider', { name: 'Polling interval' });
  await app.goToTab('Settings');
  await radio(page, 'psi').click();
  await radio(page, 'Dark').click();
  const { width } = await polling.boundingBox();
  await polling.click({ position: { x: width - 1, y: 20 } });
  await expect(polling).toHaveAttribute('aria-valuenow', '60');
  await app.expectAccessible();

  await app.reload();
  await app.goToTab('Settings');
  await expect(radio(page, 'psi')).toBeChecked();
  await expect(polling).toHaveAttribute('aria-valuenow', '60');

  await press(page, 'Switch car');
  await page.getByRole('menuitem', { name: CARS.x.name }).click();
  await expect(radio(page, 'bar')).toBeChecked();
  await expect(polling).toHaveAttribute('aria-valuenow', '10');
  await expect(radio(page, 'Dark')).toBeChecked();
});

test('one car’s data can be deleted, feedback written and About read', async ({
  page,
  app,
  phone,
  control,
}) => {
  await recordDrive({ page, phone, control }, CARS.s);
  await recordDrive({ page, phone, control }, CARS.x);
  await app.goToTab('Settings');
  await press(page, 'Delete data of Falcon');
  await confirm(page, 'Delete the data of Falcon?', 'Delete');
  await expect
    .poll(() => app.query('SELECT vin FROM recordings'))
    .toEqual([{ vin: CARS.s.vin }]);

  await press(page, 'Send feedback');
  await expect(page.getByLabel('Address')).toHaveText(
    /^mailto:.+@.+\?subject=Odowatt/,
  );
  await press(page, 'Done');

  await press(page, 'About');
  await expect(
    page.getByRole('heading', { name: 'What leaves this phone' }),
  ).toBeVisible();
  await expect(page.getByText('Odowatt is an independent app.')).toBeVisible();
});
