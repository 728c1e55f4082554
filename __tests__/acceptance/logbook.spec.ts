import { CARS, expect, test } from './support';

const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });
const getRadio = (scope, name) =>
  scope.getByRole('radio', { name, exact: typeof name === 'string' });
const getGroup = (scope, name) => scope.getByRole('group', { name });

async function openReport(page, app, sectionName) {
  await app.goToTab('Reports');
  await getRadio(page, sectionName).click();
}

async function pickDay(page, label, day) {
  await getButton(page, new RegExp(`^${label}`)).click();
  const picker = page.getByRole('dialog', { name: label });
  await picker.getByRole('textbox').fill(day);
  await getButton(picker, 'Done').click();
}

test("a place named from the car's position keeps its radius and prices", async ({
  page,
  app,
}) => {
  await app.startWith(CARS.s);
  await openReport(page, app, 'Cost');
  await getButton(page, 'Places and prices').click();
  await expect(page.getByText('No places yet')).toBeVisible();
  await getButton(page, /Where Silver Arrow is/).click();

  await getButton(page, 'Save').click();
  await expect(page.getByText('Give the place a name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Home');
  await page.getByRole('slider', { name: 'Radius' }).press('ArrowRight');
  await expect(page.getByRole('img', { name: 'Map of 125 m' })).toBeVisible();

  await getButton(page, 'Add a price').click();
  await page.getByRole('textbox', { name: 'Price per kWh' }).fill('0,31');
  await getButton(page, 'Vary by time of day').click();
  await page.getByRole('textbox', { name: 'Price from 22:00' }).fill('0.2');
  await getButton(page, 'Done').click();
  await app.expectAccessible();
  await app.goBack();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();

  await expect(
    page.getByText('Within 125 m · £0.20 – £0.31/kWh'),
  ).toBeVisible();
  await getButton(page, /^Currency/).click();
  await page.getByRole('textbox', { name: 'Currency code' }).fill('eur');
  await getButton(page, 'Save').click();
  await getButton(page, /^Home.*€0\.31/).click();
  await getButton(page, 'Delete this place').click();
  await getButton(page, 'Delete').click();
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
  await getButton(page, 'Choose dates').click();
  await pickDay(page, 'First day', '2026-04-06');
  await pickDay(page, 'Last day', '2026-05-31');
  await expect(getGroup(page, /^Office → Home/).first()).toBeVisible();
  await app.expectAccessible();

  const filters = page.getByRole('radiogroup', { name: 'Entries shown' });
  await getRadio(filters, 'Unrecorded').click();
  const gap = getGroup(page, /Unrecorded/).first();
  await getRadio(gap, 'Business').click();
  await expect(getRadio(gap, 'Business')).toBeChecked();
  await getButton(gap, /Add a purpose/).click();
  await page.getByRole('textbox', { name: 'Purpose' }).fill('=Audit <Q2>');
  await getButton(page, 'Save').click();
  await expect(gap).toContainText('=Audit <Q2>');

  await getButton(page, 'Export CSV').click();
  const csv = await phone.saveSharedFile();
  expect(csv.name).toMatch(/logbook-2026-04-06-2026-05-31\.csv$/);
  expect(csv.text).toMatch(/Unrecorded.*Business,"?'=Audit <Q2>/);
  await getButton(page, 'Export PDF').click();
  expect((await phone.saveSharedFile()).text).toContain('=Audit &#60;Q2&#62;');

  await getRadio(filters, 'All').click();
  await getButton(page, /^Office → Home/)
    .first()
    .click();
  const dialog = page.getByRole('dialog', { name: 'Office → Home' });
  await getRadio(dialog, 'Private').click();
  await dialog.getByRole('switch', { name: 'Default for' }).click();
  await getButton(dialog, 'Save').click();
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
  await getButton(page, /^Motorway charger.*Unpriced/).click();
  await getButton(page, 'Enter the total paid').click();
  await page.getByRole('textbox', { name: 'Total paid' }).fill('21,40');
  await getButton(page, 'Save').click();
  await expect(getGroup(page, 'Charging cost')).toContainText('£21.40');

  await app.goBack();
  await expect(getGroup(page, 'Unpriced: 0 charges')).toBeVisible();
});

test("a drive's detail names its start and marks it", async ({ page, app }) => {
  await app.startWith(CARS.y);
  await app.loadDemoYear();
  await openReport(page, app, 'Logbook');
  await getButton(page, /^Previous/).click();
  await getRadio(page, /^To do/).click();
  await getButton(page, /^Drive/)
    .first()
    .click();
  await getButton(page, 'Open the recording').click();

  const card = getGroup(page, /^Logbook$/);
  await getButton(card, 'Name this place Start').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Cabin');
  await getButton(page, 'Save').click();
  await expect(getButton(card, 'Cabin Start')).toBeVisible();
  await getRadio(card, 'Private').click();
  await expect(getRadio(card, 'Private')).toBeChecked();
});
