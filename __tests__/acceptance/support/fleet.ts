import { FLEET_APP } from '../../../dev/service/accounts';
import { pressButton } from './locators';

export async function enterApplication(page, changes = {}) {
  const { clientId, clientSecret, domain } = { ...FLEET_APP, ...changes };
  await page.getByLabel('Client ID').fill(clientId);
  await page.getByLabel('Client secret').fill(clientSecret);
  await page.getByLabel('Domain').fill(domain);
  await page.getByLabel('Redirect address').fill(`https://${domain}/callback`);
  await pressButton(page, 'Save');
}

export async function signInByPasting(page, app) {
  await pressButton(page, 'Open sign-in page');
  await app.chooseLogin();
  const address = await page
    .getByLabel('Address', { exact: true })
    .textContent();
  await pressButton(page, 'Done');
  await page.getByLabel('Address that the browser ended on').fill(address);
  await pressButton(page, 'Finish sign-in');
  await page.getByRole('heading', { name: 'This month' }).waitFor();
}

/** Walks the open Fleet API page to its end, and pairs `car` if one is given. */
export async function setUpFleet({ page, app, phone }, car?) {
  await pressButton(page, 'Start set-up');
  await enterApplication(page);
  await pressButton(page, 'Share key file');
  await phone.saveSharedFile();
  await pressButton(page, 'Register');
  await signInByPasting(page, app);
  if (car) {
    await page.getByRole('button', { name: `Pair ${car.name}` }).click();
    await pressButton(page, 'Done');
  }
}
