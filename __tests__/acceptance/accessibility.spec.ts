import { traverseScreens } from '../../dev/preview/screenTraversal';
import { expect, test } from './support';

// Late in a month, so that the reports have data.
test.use({ start: Date.UTC(2026, 5, 28, 18) });

for (const colorScheme of ['light', 'dark']) {
  test(`no screen has a serious accessibility violation in ${colorScheme} mode`, async ({
    page,
    app,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await test.step('Welcome', app.expectAccessible);
    await app.signIn();
    await test.step('Vehicles', app.expectAccessible);
    await app.loadDemoYear();

    await traverseScreens(page, (screenName, link) =>
      test.step(screenName, async () => {
        await link.click();
        await expect(
          page.getByRole('progressbar', { name: 'Loading' }),
        ).toHaveCount(0);
        await app.expectAccessible();
      }),
    );
  });
}
