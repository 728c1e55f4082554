import { CARS, expect, test } from './support';
import { getButton, pressButton } from './support/locators';

test.use({ viewport: { width: 1360, height: 900 } });

test('the panel’s three steps produce a recorded drive', async ({
  page,
  preview,
}) => {
  await page.goto(preview.origin);
  const phoneFrame = page.frameLocator('iframe[title="Phone"]');
  const panel = page.getByRole('complementary', { name: 'Simulator' });

  await pressButton(phoneFrame, 'Sign in with car account');
  await phoneFrame
    .frameLocator('dialog iframe')
    .getByRole('button', { name: 'Several cars' })
    .click();
  await phoneFrame.getByRole('button', { name: CARS.s.name }).click();

  await phoneFrame.getByRole('tab', { name: 'Recordings' }).click();
  await pressButton(phoneFrame, 'Start recording');
  await pressButton(phoneFrame, 'Continue');

  await pressButton(panel, 'Drive');
  await pressButton(panel, '60×');
  await expect(panel).toContainText(/[1-9]\.\d km from the garage/);
  await pressButton(panel, '1×');
  await pressButton(panel, 'Park');
  await expect(phoneFrame.getByText(/^Parked\./)).toBeVisible();
  await pressButton(phoneFrame, 'Stop');

  await expect(
    phoneFrame.getByRole('button', { name: /^Drive.*\d km.*Completed/ }),
  ).toBeVisible();
});

test('a skip shows that it is running until the clock has advanced', async ({
  page,
  preview,
}) => {
  await page.goto(preview.origin);
  const panel = page.getByRole('complementary', { name: 'Simulator' });
  await pressButton(panel, 'Skip 10 minutes');
  await expect(getButton(panel, 'Skipping…')).toBeDisabled();
  await expect(getButton(panel, 'Skip 10 minutes')).toBeEnabled();
});
