import { CARS, expect, test } from './support';
import { getRadio, pressButton, selectMenuItem } from './support/locators';

async function confirm(page, warning, name) {
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(warning);
  await pressButton(dialog, name);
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
  await pressButton(page, 'Delete all recordings');
  await confirm(page, 'It cannot be undone.', 'Cancel');
  expect(await app.query('SELECT id FROM recordings')).toHaveLength(1);
  await pressButton(page, 'Delete all recordings');
  await confirm(page, 'It cannot be undone.', 'Delete all');
  await app.goToTab('Recordings');
  await expect(page.getByText('No recordings yet')).toBeVisible();
  expect(await app.query('SELECT * FROM samples')).toEqual([]);

  await app.goToTab('Settings');
  await pressButton(page, 'Sign out');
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
  await pressButton(page, 'Sign out');
  await confirm(page, 'Your recordings stay on this phone.', 'Sign out');
  await pressButton(page, 'Recordings');
  await expect(page.getByRole('button', { name: 'Completed' })).toBeVisible();
  await expect.poll(phone.state).toHaveProperty('keychain', {});

  await pressButton(page, 'Delete all recordings');
  await confirm(page, 'leaves the app empty', 'Delete all');
  await expect(page.getByText('No recordings yet')).toBeVisible();
  await expect.poll(() => app.query('SELECT * FROM snapshots')).toEqual([]);
});

test('units and polling are kept for each car, and appearance for the app', async ({
  page,
  app,
}) => {
  const polling = page.getByRole('slider', { name: 'Polling interval' });
  await app.goToTab('Settings');
  await getRadio(page, 'psi').click();
  await getRadio(page, 'Dark').click();
  const { width } = await polling.boundingBox();
  await polling.click({ position: { x: width - 1, y: 20 } });
  await expect(polling).toHaveAttribute('aria-valuenow', '60');
  await app.expectAccessible();

  await app.reload();
  await app.goToTab('Settings');
  await expect(getRadio(page, 'psi')).toBeChecked();
  await expect(polling).toHaveAttribute('aria-valuenow', '60');

  await selectMenuItem(page, /^Switch car/, CARS.x.name);
  await expect(getRadio(page, 'bar')).toBeChecked();
  await expect(polling).toHaveAttribute('aria-valuenow', '10');
  await expect(getRadio(page, 'Dark')).toBeChecked();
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
  await pressButton(page, 'Delete data of Falcon');
  await confirm(page, 'Delete the data of Falcon?', 'Delete');
  await expect
    .poll(() => app.query('SELECT vin FROM recordings'))
    .toEqual([{ vin: CARS.s.vin }]);

  await pressButton(page, /^Send feedback/);
  await expect(page.getByLabel('Address')).toHaveText(
    /^mailto:.+@.+\?subject=Odowatt/,
  );
  await pressButton(page, 'Done');

  await pressButton(page, /^About/);
  await expect(
    page.getByRole('heading', { name: 'What leaves this phone' }),
  ).toBeVisible();
  await expect(page.getByText('Odowatt is an independent app.')).toBeVisible();
});
