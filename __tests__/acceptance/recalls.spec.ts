import { CARS, expect, test } from './support';
import { getButton, pressButton } from './support/locators';

async function openRecalls({ page, phone }, recalls) {
  await phone.setSwitches({ recalls });
  await pressButton(page, /^Recalls/);
  await expect(getButton(page, /Copy VIN/)).toBeVisible();
}

test.beforeEach(({ app }) => app.startWith(CARS.s));

test('an open recall is listed and expands to its remedy', async ({
  page,
  app,
  phone,
}) => {
  await openRecalls({ page, phone }, 'items');
  await expect(
    page.getByText('open recalls for the 2016 Model S'),
  ).toBeVisible();
  await expect(page.getByText('26V-901 · 12 Mar 2026')).toBeVisible();
  await pressButton(page, /Reversing camera/);
  await expect(page.getByText('A software update mends this.')).toBeVisible();
  await app.expectAccessible();
});

test('an empty list says that no recall is open', async ({ page, phone }) => {
  await openRecalls({ page, phone }, 'none');
  await expect(page.getByText('No open recalls')).toBeVisible();
});

test('a service without recalls leads to the VIN check', async ({
  page,
  phone,
}) => {
  await openRecalls({ page, phone }, 'notProvided');
  await expect(page.getByText('Recalls are not provided')).toBeVisible();
  await expect(page.getByText('No open recalls')).toBeHidden();

  await pressButton(page, /Copy VIN/);
  await pressButton(page, /recall search/);
  await expect.poll(phone.state).toMatchObject({
    clipboard: CARS.s.vin,
    opened: ['https://service.tesla.com/vin-recall-search'],
  });
});
