import { CARS, expect, test } from './support';

test('Recalls gives its three answers, and always offers the VIN check', async ({ page, app, phone }) => {
  const openWith = async recalls => {
    await phone.setSwitches({ recalls });
    await page.getByRole('button', { name: 'Recalls' }).click();
    await expect(page.getByRole('button', { name: 'Copy VIN' })).toBeVisible();
  };
  await app.startWith(CARS.s);

  await openWith('items');
  await expect(page.getByText('open recalls for the 2016 Model S')).toBeVisible();
  await expect(page.getByText('26V-901 · 12 Mar 2026')).toBeVisible();
  await page.getByRole('button', { name: 'Reversing camera' }).click();
  await expect(page.getByText('A software update mends this.')).toBeVisible();
  await app.expectAccessible();
  await app.goBack();

  await openWith('none');
  await expect(page.getByText('No open recalls')).toBeVisible();
  await app.goBack();

  await openWith('notProvided');
  await expect(page.getByText('Recalls are not provided')).toBeVisible();
  await expect(page.getByText('No open recalls')).toBeHidden();

  await page.getByRole('button', { name: 'Copy VIN' }).click();
  await page.getByRole('button', { name: 'recall search' }).click();
  expect(await phone.state()).toMatchObject({ clipboard: CARS.s.vin, opened: ['https://service.tesla.com/vin-recall-search'] });
});
