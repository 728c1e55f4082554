import { CARS, expect, test } from './support';

test('acceptance 1: a fresh sign-in lists the cars, and keeps tokens but no password', async ({
  page,
  app,
  phone,
  control,
}) => {
  await expect(page.getByText('Odowatt is an independent app.')).toBeVisible();
  await app.expectAccessible();
  await phone.setSpeed(0);
  control.set(CARS.s.vin, { soc: 72 });
  control.sleep(CARS.x.vin);
  await app.signIn();

  const card = car => page.getByRole('button', { name: car.name });
  await expect(card(CARS.s)).toContainText(
    /Online.*Model S.*2016.*100216.*just now72 %/,
  );
  await expect(card(CARS.three)).toContainText('Model 3');
  await expect(card(CARS.x)).toContainText(/Asleep.*Model X.*not available/);
  expect(control.awakeCalls(CARS.x.vin)).toBe(0);
  await app.expectAccessible();

  const { account, ...otherSecrets } = (await phone.state()).keychain;
  expect(otherSecrets).toEqual({});
  expect(JSON.parse(account)).toEqual({
    realm: 'world',
    owner: {
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      expiresAt: expect.any(Number),
    },
  });
});

test('a cancelled or failed sign-in can be tried again, and an empty account says so', async ({
  page,
  app,
  control,
}) => {
  const retry = page.getByRole('button', { name: 'Try again' });
  await page.getByRole('button', { name: 'Sign in with car account' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('alert')).toContainText('Sign-in was cancelled');

  control.failNext('/token', { status: 503 });
  await retry.click();
  await app.chooseLogin('none');
  await expect(page.getByRole('alert')).toContainText('service has a fault');

  await retry.click();
  await app.chooseLogin('none');
  await expect(page.getByText('No vehicles on this account')).toBeVisible();
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('the list tells of a rate limit, of being offline, and of a sign-in that has ended', async ({
  page,
  app,
  phone,
  control,
}) => {
  const banner = page.getByRole('alert');
  const refresh = page.getByRole('button', { name: 'Refresh' });
  await app.signIn();
  await expect(page.getByText('Battery, just now')).toHaveCount(3);
  await phone.setSpeed(0);

  control.rateLimit(30);
  await refresh.click();
  await expect(banner).toContainText('Try again in 30 s');
  await phone.advance(12_000);
  await expect(banner).toContainText('Try again in 18 s');
  await phone.advance(18_000);
  await expect(banner).toBeHidden();

  await phone.setAirplaneMode();
  await expect(banner).toContainText('Offline');
  await phone.setAirplaneMode(false);
  await expect(banner).toBeHidden();

  control.revokeTokens();
  await refresh.click();
  await expect(banner).toContainText('Your sign-in has ended');
  await app.signIn();
});

test('a Dashboard left alone stops reading, until it is touched', async ({
  app,
  phone,
  control,
}) => {
  const reads = () => control.awakeCalls(CARS.s.vin);
  await app.startWith(CARS.s);
  await phone.advance(310_000);
  const whileAttended = reads();
  expect(whileAttended).toBeGreaterThan(25);
  await phone.advance(300_000);
  expect(reads()).toBe(whileAttended);

  await app.goToTab('Dashboard');
  await expect.poll(reads).toBeGreaterThan(whileAttended);
});
