import { CARS, expect, test } from './support';
import {
  answerDialog,
  getButton,
  getGroup,
  pressButton,
} from './support/locators';

test.beforeEach(async ({ app }) => {
  await app.startWith(CARS.s);
  await app.goToTab('Recordings');
});

async function recordParkedCar(page) {
  await pressButton(page, 'Start recording');
  await answerDialog(page, 'Keep recording in the background', 'Continue');
  await expect(getGroup(page, 'Speed: Parked')).toBeVisible();
}

test('a double tap on Stop leaves automatic start off', async ({ page }) => {
  await recordParkedCar(page);
  await getButton(page, 'Stop').dblclick({ delay: 100 });
  await pressButton(page, 'Start recording');
  await expect(getButton(page, 'Stop')).toBeVisible();
  await expect(
    page.getByRole('switch', { name: 'Automatic start' }),
  ).not.toBeChecked();
});
