import { chargeSamples, driveSamples } from '../../dev/demo/samples';
import { expect, test } from './support';
import { getGroup, getRadio, pressButton } from './support/locators';
import { openSeededRecording, readStoredSamples } from './support/recordings';

const readElapsedSeconds = async page =>
  Number(await page.getByRole('slider').getAttribute('aria-valuenow'));

async function openReplay({ page, app }, samples, changes) {
  const { id, stats } = await openSeededRecording(
    { page, app },
    samples,
    changes,
  );
  await pressButton(page, 'Replay');
  await expect(page.getByRole('slider', { name: 'Timeline' })).toBeVisible();
  return { stats, samples: await readStoredSamples(page, id) };
}

async function findSampleAtScrubber(page, { stats, samples }) {
  const t = stats.fromT + (await readElapsedSeconds(page)) * 1000;
  return samples.findLast(sample => sample.t <= t);
}

async function measureCentre(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The map's scale is taken from its two pins, not from the app's projection. */
async function expectMarkerAt(page, { startPosition, endPosition }, sample) {
  const pins = page
    .getByRole('img', { name: 'Map of the route' })
    .locator('circle[r="6"]');
  const start = await measureCentre(pins.first());
  const end = await measureCentre(pins.last());
  const marker = page.getByTestId('car-mark');
  const actual = await measureCentre(marker);
  for (const [axis, field] of [
    ['x', 'lon'],
    ['y', 'lat'],
  ]) {
    const fraction =
      (sample[field] - startPosition[field]) /
      (endPosition[field] - startPosition[field]);
    const expected = start[axis] + (end[axis] - start[axis]) * fraction;
    expect(actual[axis]).toBeCloseTo(expected, 0);
  }
  expect(await marker.getAttribute('style')).toContain(
    `rotate(${sample.headingDeg % 360}deg)`,
  );
}

const expectDriveInSync = (page, replay) =>
  expect(async () => {
    const sample = await findSampleAtScrubber(page, replay);
    for (const name of [
      `Speed: ${Math.round(sample.speedKmh)} km/h`,
      `Power: ${sample.powerKw} kW`,
      `Battery: ${sample.soc} %`,
      `Elevation: ${sample.elevationM} m`,
    ]) {
      expect(await getGroup(page, name).count(), name).toBe(1);
    }
    await expectMarkerAt(page, replay.stats, sample);
  }).toPass();

test('acceptance 8: at 4×, marker and values advance in sync with the timeline', async ({
  page,
  app,
}) => {
  const replay = await openReplay({ page, app }, driveSamples({ minutes: 3 }));
  const marker = page.getByTestId('car-mark');
  await getRadio(page, '4×').click();
  await expect(getRadio(page, '4×')).toBeChecked();

  for (const targetSeconds of [12, 24]) {
    const pausedStyle = await marker.getAttribute('style');
    await pressButton(page, 'Play');
    await expect
      .poll(() => readElapsedSeconds(page))
      .toBeGreaterThan(targetSeconds);
    await expect(marker).not.toHaveAttribute('style', pausedStyle);
    await pressButton(page, 'Pause');
    await expectDriveInSync(page, replay);
  }
  await app.expectAccessible();
});

test('dragging the scrubber moves marker and values', async ({ page, app }) => {
  const replay = await openReplay({ page, app }, driveSamples({ minutes: 12 }));
  const { x, y } = await measureCentre(page.getByRole('slider'));
  await page.mouse.move(x + 120, y);
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 8 });
  await page.mouse.up();
  await expect.poll(() => readElapsedSeconds(page)).toBe(6 * 60);
  await expectDriveInSync(page, replay);
});

test('a highlight jumps to the sample with the peak power', async ({
  page,
  app,
}) => {
  const { samples } = await openReplay(
    { page, app },
    driveSamples({ minutes: 12 }),
  );
  const peakKw = Math.max(...samples.map(sample => sample.powerKw));
  await pressButton(page, 'Jump to');
  await page
    .getByRole('menuitem', { name: `Peak power, ${peakKw} kW` })
    .click();
  await expect(getGroup(page, `Power: ${peakKw} kW`)).toBeVisible();
});

test('a charge replays its power, battery level and energy added', async ({
  page,
  app,
}) => {
  const replay = await openReplay(
    { page, app },
    chargeSamples({ current: 'DC' }),
    { kind: 'charge' },
  );
  await page.getByRole('slider').click();
  await expect.poll(() => readElapsedSeconds(page)).toBeGreaterThan(0);
  const { chargerPowerKw, soc, energyAddedKwh } = await findSampleAtScrubber(
    page,
    replay,
  );
  await expect(getGroup(page, `Power: ${chargerPowerKw} kW`)).toBeVisible();
  await expect(
    getGroup(page, `Battery: ${soc} %, From 20 % to 80 %`),
  ).toBeVisible();
  await expect(
    getGroup(page, `Added so far: ${energyAddedKwh.toFixed(2)} kWh`),
  ).toBeVisible();
});
