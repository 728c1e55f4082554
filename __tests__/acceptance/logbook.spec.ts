import { CARS, expect, test } from './support';
import { getButton, getGroup, getRadio, pressButton } from './support/locators';

async function openReport(page, app, sectionName) {
  await app.goToTab('Reports');
  await getRadio(page, sectionName).click();
}

async function pickDay(page, label, day) {
  await pressButton(page, new RegExp(`^${label}`));
  const picker = page.getByRole('dialog', { name: label });
  await picker.getByRole('textbox').fill(day);
  await pressButton(picker, 'Done');
}

test("a place named from the car's position keeps its radius and prices", async ({
  page,
  app,
}) => {
  await app.startWith(CARS.s);
  await openReport(page, app, 'Cost');
  await pressButton(page, 'Places and prices');
  await expect(page.getByText('No places yet')).toBeVisible();
  await pressButton(page, /Where Silver Arrow is/);

  await pressButton(page, 'Save');
  await expect(page.getByText('Give the place a name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Home');
  await page.getByRole('slider', { name: 'Radius' }).press('ArrowRight');
  await expect(page.getByRole('img', { name: 'Map of 125 m' })).toBeVisible();

  await pressButton(page, 'Add a price');
  await page.getByRole('textbox', { name: 'Price per kWh' }).fill('0,31');
  await pressButton(page, 'Vary by time of day');
  await page.getByRole('textbox', { name: 'Price from 22:00' }).fill('0.2');
  await pressButton(page, 'Done');
  await app.expectAccessible();
  await app.goBack();
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');

  await expect(
    page.getByText('Within 125 m · £0.20 – £0.31/kWh'),
  ).toBeVisible();
  await pressButton(page, /^Currency/);
  await page.getByRole('textbox', { name: 'Currency code' }).fill('eur');
  await pressButton(page, 'Save');
  await pressButton(page, /^Home.*€0\.31/);
  await pressButton(page, 'Delete this place');
  await pressButton(page, 'Delete');
  await expect(page.getByText('No places yet')).toBeVisible();
});

test('the logbook marks entries and exports a custom range', async ({
  page,
  app,
  phone,
}) => {
  await app.startWith(CARS.y);
  await app.loadDemoYear();
  await openReport(page, app, 'Logbook');
  await pressButton(page, 'Choose dates');
  await pickDay(page, 'First day', '2026-04-06');
  await pickDay(page, 'Last day', '2026-05-31');
  await expect(getGroup(page, /^Office → Home/).first()).toBeVisible();
  await app.expectAccessible();

  const filters = page.getByRole('radiogroup', { name: 'Entries shown' });
  await getRadio(filters, 'Unrecorded').click();
  const gap = getGroup(page, /Unrecorded/).first();
  await getRadio(gap, 'Business').click();
  await expect(getRadio(gap, 'Business')).toBeChecked();
  await pressButton(gap, /Add a purpose/);
  await page.getByRole('textbox', { name: 'Purpose' }).fill('=Audit <Q2>');
  await pressButton(page, 'Save');
  await expect(gap).toContainText('=Audit <Q2>');

  await pressButton(page, 'Export CSV');
  const csv = await phone.saveSharedFile();
  expect(csv.name).toMatch(/logbook-2026-04-06-2026-05-31\.csv$/);
  expect(csv.text).toMatch(/Unrecorded.*Business,"?'=Audit <Q2>/);
  await pressButton(page, 'Export PDF');
  expect((await phone.saveSharedFile()).text).toContain('=Audit &#60;Q2&#62;');

  await getRadio(filters, 'All').click();
  await getButton(page, /^Office → Home/)
    .first()
    .click();
  const dialog = page.getByRole('dialog', { name: 'Office → Home' });
  await getRadio(dialog, 'Private').click();
  await dialog.getByRole('switch', { name: 'Default for' }).click();
  await pressButton(dialog, 'Save');
  await expect(
    getRadio(getGroup(page, /^Home → Office/).first(), 'Private'),
  ).toBeChecked();
});

test('an unpriced charge takes a typed total', async ({ page, app }) => {
  await app.startWith(CARS.y);
  await app.loadDemoYear();
  await openReport(page, app, 'Cost');
  await getRadio(page, 'Year').click();
  await expect(getGroup(page, /^Per 100 km: £\d/)).toBeVisible();
  await app.expectAccessible();

  await getRadio(page, 'Unpriced · 1').click();
  await pressButton(page, /^Motorway charger.*Unpriced/);
  await pressButton(page, 'Enter the total paid');
  await page.getByRole('textbox', { name: 'Total paid' }).fill('21,40');
  await pressButton(page, 'Save');
  await expect(getGroup(page, 'Charging cost')).toContainText('£21.40');

  await app.goBack();
  await expect(getGroup(page, /^Unpriced: 0 charges/)).toBeVisible();
});

test("a drive's detail names its start and marks it", async ({ page, app }) => {
  await app.startWith(CARS.y);
  await app.loadDemoYear();
  await openReport(page, app, 'Logbook');
  await pressButton(page, /^Previous/);
  await getRadio(page, /^To do/).click();
  await getButton(page, /^Drive/)
    .first()
    .click();
  await pressButton(page, 'Open the recording');

  const card = getGroup(page, /^Logbook$/);
  await pressButton(card, 'Name this place Start');
  await page.getByRole('textbox', { name: 'Name' }).fill('Cabin');
  await pressButton(page, 'Save');
  await expect(getButton(card, 'Cabin Start')).toBeVisible();
  await getRadio(card, 'Private').click();
  await expect(getRadio(card, 'Private')).toBeChecked();
});
