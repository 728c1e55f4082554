import { CARS, expect, test } from './support';
import { enterApplication, setUpFleet, signInByPasting } from './support/fleet';
import { pressButton } from './support/locators';

test('the Fleet API alone is set up step by step, and each mistake is named', async ({
  page,
  app,
  phone,
}) => {
  await pressButton(page, 'Fleet API');
  await expect(page.getByText('costs $0.72 an hour')).toBeVisible();
  await pressButton(page, 'Start set-up');

  await page.getByLabel('Domain').fill('my site');
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter a domain, such as')).toBeVisible();
  await app.expectAccessible();
  await app.goBack();
  await pressButton(page, 'Keep editing');

  await enterApplication(page, { clientSecret: 'wrong' });
  await pressButton(page, 'Register');
  await expect(page.getByText('did not accept this client ID')).toBeVisible();
  await pressButton(page, 'Change');
  await enterApplication(page);
  await expect(page.getByText('did not accept this client ID')).toBeHidden();

  await pressButton(page, 'Share key file');
  expect(await phone.saveSharedFile()).toMatchObject({
    name: 'com.tesla.3p.public-key.pem',
    text: expect.stringMatching(/^-----BEGIN PUBLIC KEY-----/),
  });
  await pressButton(page, 'Register');

  await page
    .getByLabel('Address that the browser ended on')
    .fill('https://example.com/callback?code=1&state=2');
  await pressButton(page, 'Finish sign-in');
  await expect(page.getByText('from another sign-in')).toBeVisible();
  await signInByPasting(page, app);

  await page.getByRole('button', { name: 'Pair Blue Comet' }).click();
  await expect(page.getByLabel('Address', { exact: true })).toHaveText(
    `https://tesla.com/_ak/example.com?vin=${CARS.three.vin}`,
  );
  await pressButton(page, 'Done');

  await pressButton(page, 'Disconnect');
  await expect(page.getByRole('dialog')).toContainText('will be signed out');
  await pressButton(page.getByRole('dialog'), 'Disconnect');
  await expect(
    page.getByRole('button', { name: 'Sign in with' }),
  ).toBeVisible();
  await expect.poll(phone.state).not.toHaveProperty('keychain.account');
});

test('a closed owner API leads to the Fleet API, whose reads stop at the cap', async ({
  page,
  app,
  phone,
  control,
}) => {
  await phone.setSpeed(0);
  control.closeOwnerApi();
  await app.signIn();
  await pressButton(page, 'Set up Fleet API');
  await setUpFleet({ page, app, phone });
  await app.goBack();
  await expect(page.getByText('Battery, just now')).toHaveCount(3);
  await app.openCar(CARS.s);

  await page.evaluate(() =>
    window.preview.services.fleetUsage.getState().setCap(0.02),
  );
  await phone.advance(120_000);
  await expect(page.getByText('Fleet API cap reached')).toBeVisible();
  expect(control.requests('vehicle_data')).toHaveLength(10);
  await pressButton(page, 'Change cap');
  await expect(page.getByRole('group', { name: 'This month' })).toContainText(
    /\$0\.02 of .*Reads10/,
  );
});
