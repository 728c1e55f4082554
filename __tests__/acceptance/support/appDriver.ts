import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { CARS } from '../../../dev/car/profiles';
import { LOGINS } from '../../../dev/service/accounts';

/** Steps through the app that many tests share. */
export function appDriver(page) {
  const app = {
    /** Presses a button of the sign-in page, once the app has opened it. */
    chooseLogin: (login = 'several') =>
      page
        .frameLocator('dialog iframe')
        .getByRole('button', { name: LOGINS[login].label })
        .click(),

    async signIn(login = 'several') {
      await page
        .getByRole('button', { name: 'Sign in with car account' })
        .click();
      await app.chooseLogin(login);
      await expect(
        page.getByRole('heading', { name: 'Your cars' }),
      ).toBeVisible();
    },

    /** From the list of cars to the Dashboard. */
    async openCar(car = CARS.s) {
      await page.getByRole('button', { name: car.name }).click();
      await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
    },

    /** From Welcome to this car's Dashboard. */
    async startWith(car = CARS.s) {
      await app.signIn(LOGINS.one.cars.includes(car) ? 'one' : 'several');
      await app.openCar(car);
    },

    goToTab: name => page.getByRole('tab', { name }).click(),

    goBack: () =>
      page.getByRole('button', { name: 'Back', exact: true }).click(),

    /** Kills the app and launches it again. */
    async reload() {
      await page.reload();
      await page.waitForFunction(() => 'preview' in window);
    },

    loadDemoYear: () => page.evaluate(() => window.preview.loadDemoYear()),

    /** Rows from the app's database. */
    query: (...statement) =>
      page.evaluate(
        args => window.preview.services.database.sql.query(...args),
        statement,
      ),

    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .include('#root')
        .analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
        );
      expect(serious).toEqual([]);
    },
  };
  return app;
}
