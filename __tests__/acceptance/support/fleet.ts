import { FLEET_APP } from '../../../dev/service/accounts';

const press = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

export async function enterApplication(page, changes = {}) {
  const { clientId, clientSecret, domain } = { ...FLEET_APP, ...changes };
  await page.getByLabel('Client ID').fill(clientId);
  await page.getByLabel('Client secret').fill(clientSecret);
  await page.getByLabel('Domain').fill(domain);
  await page.getByLabel('Redirect address').fill(`https://${domain}/callback`);
  await press(page, 'Save');
}

export async function signInByPasting(page, app) {
  await press(page, 'Open sign-in page');
  await app.chooseLogin();
  const address = await page
    .getByLabel('Address', { exact: true })
    .textContent();
  await press(page, 'Done');
  await page.getByLabel('Address that the browser ended on').fill(address);
  await press(page, 'Finish sign-in');
  await page.getByRole('heading', { name: 'This month' }).waitFor();
}

/** Walks the open Fleet API page to its end, and pairs `car` if one is given. */
export async function setUpFleet({ page, app, phone }, car?) {
  await press(page, 'Start set-up');
  await enterApplication(page);
  await press(page, 'Share key file');
  await phone.saveSharedFile();
  await press(page, 'Register');
  await signInByPasting(page, app);
  if (car) {
    await page.getByRole('button', { name: `Pair ${car.name}` }).click();
    await press(page, 'Done');
  }
}
