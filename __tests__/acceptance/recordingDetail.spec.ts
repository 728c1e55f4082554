import { steadyDrive } from '../support/samples';
import { expect, test } from './support';
import { getGroup } from './support/locators';
import { openSeededRecording } from './support/recordings';

/** Twenty minutes at 72 km/h, with one peak at 5:00 and no samples from 10:00 to 15:00. */
const SAMPLES = steadyDrive(1200, 20, seconds =>
  seconds === 300 ? { speedKmh: 140, powerKw: -36 } : {},
).filter((_, index) => index <= 30 || index >= 45);

const getSpeedChart = page => page.getByRole('img', { name: /^Speed chart/ });

/** The box of the speed chart's top rule, which spans the plot at 150 km/h. */
async function measureTopRule(page) {
  await getSpeedChart(page).evaluate(chart =>
    chart.scrollIntoView({ block: 'center' }),
  );
  return getSpeedChart(page)
    .locator('line[stroke-dasharray]')
    .last()
    .boundingBox();
}

test.beforeEach(({ page, app }) => openSeededRecording({ page, app }, SAMPLES));

test('the detail screen shows the figures of a drive with a gap', async ({
  page,
  app,
}) => {
  for (const name of [
    'Distance: 24.0 km',
    'Energy used: 4.40 kWh, Approximate',
    'Regenerated: 0.20 kWh, Approximate',
    'Consumption: 244 Wh/km, Approximate',
    'Climb: not available',
  ]) {
    await expect(getGroup(page, name)).toBeVisible();
  }
  await expect(page.getByText('No data for 5 min')).toBeVisible();
  await app.expectAccessible();
});

test('touching a chart reads the sample there, and nothing in a gap', async ({
  page,
}) => {
  const { x, y, width } = await measureTopRule(page);
  const readout = getSpeedChart(page).locator(
    'xpath=preceding::*[text()="km/h"][1]/..',
  );
  await page.mouse.click(x + width / 4, y + 60);
  await expect(readout).toContainText(/10:05:00.*140 km\/h/);
  await page.mouse.click(x + width * 0.625, y + 60);
  await expect(readout).toHaveText('km/hNo data');
});

test('a chart’s line is aligned with its axes, also after a rotation', async ({
  page,
}) => {
  for (const viewport of [
    { width: 390, height: 844 },
    { width: 844, height: 390 },
  ]) {
    await page.setViewportSize(viewport);
    await expect(async () => {
      const rule = await measureTopRule(page);
      const line = await getSpeedChart(page)
        .locator('path[stroke="#118ad6"]')
        .evaluateAll(paths => {
          const boxes = paths
            .map(path => path.getBoundingClientRect())
            .filter(box => box.width > 0);
          return {
            top: Math.min(...boxes.map(box => box.top)),
            right: Math.max(...boxes.map(box => box.right)),
          };
        });
      expect(rule.width).toBeGreaterThan(viewport.width / 2);
      // The plot is 150 px high, so the peak of 140 km/h is 10 px below the rule.
      expect(Math.abs(line.top - rule.y - 10)).toBeLessThan(1);
      expect(Math.abs(line.right - rule.x - rule.width)).toBeLessThan(1);
    }).toPass();
  }
});
