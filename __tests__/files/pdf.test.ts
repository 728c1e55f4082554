import { chargeSamples, driveSamples } from '../../dev/demo/samples';
import { numberAxis } from '../../src/analysis/geometry/axes';
import { renderDocument } from '../../src/files/pdf';
import { unattended } from '../../src/utils/job';
import { setUpExport } from '../support/exports';
import { aFormat } from '../support/format';
import { findElements, getTexts, parseHtml } from '../support/parsers';
import { samplesAt, steadyDrive } from '../support/samples';

describe('renderDocument', () => {
  const format = aFormat();
  const axis = numberAxis(format);

  async function renderBlocks(...blocks) {
    const options = { format, createdAt: 0, getFontUrl: name => `${name}.ttf` };
    return parseHtml(
      await renderDocument(
        { title: 'Title', subtitle: 'Subtitle', blocks },
        options,
        unattended,
      ),
    );
  }

  test('markup in any string stays text', async () => {
    const text = '"><script>alert(1)</script>';
    const page = await renderBlocks(
      { kind: 'note', title: text, text },
      {
        kind: 'figures',
        title: text,
        figures: [
          { label: text, note: text, measure: { value: text, unit: text } },
        ],
      },
      {
        kind: 'table',
        title: text,
        columns: [{ header: text }],
        rows: [[text]],
        totals: [text],
      },
      {
        kind: 'bars',
        chart: {
          title: text,
          hue: 'sky',
          y: axis,
          bars: [{ label: text, tick: text, value: 1 }],
        },
      },
    );
    expect(findElements(page, 'script')).toEqual([]);
    expect(getTexts(page, 'td')).toEqual([text, text]);
  });

  test('a long table holds every row, then its totals', async () => {
    const cells = Array.from({ length: 250 }, (_, index) => String(index));
    const page = await renderBlocks({
      kind: 'table',
      columns: [{ header: 'Index' }],
      rows: cells.map(cell => [cell]),
      totals: ['Total'],
    });
    expect(getTexts(page, 'td')).toEqual([...cells, 'Total']);
  });

  test('bar heights are proportional to their values', async () => {
    const bars = [10, 5, null].map(value => ({ label: '', tick: '', value }));
    const page = await renderBlocks({
      kind: 'bars',
      chart: { title: 'Bars', hue: 'sky', y: axis, bars },
    });
    const heights = findElements(page, 'rect').map(bar =>
      Number(bar.getAttribute('height')),
    );
    expect(heights.map(height => height / heights[0])).toEqual([1, 0.5, 0]);
  });

  test('a point between two gaps is drawn as a circle', async () => {
    const points = [1, 2, 3].map(x => ({ x, y: x, afterGap: true }));
    const series = [{ label: 'Dots', hue: 'sky', points }];
    const page = await renderBlocks({
      kind: 'lines',
      chart: { title: 'Dots', x: axis, y: axis, series },
    });
    expect(findElements(page, 'circle')).toHaveLength(3);
  });
});

describe('recording report', () => {
  async function exportReport(samples, recording) {
    const { readText } = await setUpExport(samples, { recording });
    return readText('report');
  }

  const listDrawings = html =>
    findElements(parseHtml(html), 'svg')
      .filter(svg => svg.getAttribute('role') === 'img')
      .map(svg => svg.getAttribute('aria-label'));

  const getPageText = html =>
    getTexts(parseHtml(html), 'body')[0].replace(/\s+/g, ' ');

  test('a drive has its figures', async () => {
    const text = getPageText(await exportReport(steadyDrive(600)));
    expect(text).toContain('Drive on 1 Jun 2026');
    expect(text).toContain('Distance 12.0 km Duration 10 min');
  });

  test('a drive has its route and charts', async () => {
    expect(
      listDrawings(await exportReport(driveSamples({ minutes: 5 }))),
    ).toEqual([
      'Route',
      'Speed',
      'Power',
      'Battery',
      'Elevation',
      'Temperatures',
    ]);
  });

  test('a charge has its curve and no route', async () => {
    expect(
      listDrawings(await exportReport(chargeSamples(), { kind: 'charge' })),
    ).toEqual(['Power', 'Charge curve', 'Battery', 'Temperatures']);
  });

  test('without power readings there is no energy and no power chart', async () => {
    const html = await exportReport(
      steadyDrive(600, 10, () => ({ powerKw: undefined })),
    );
    expect(getPageText(html)).toContain('Energy used not available');
    expect(listDrawings(html)).toEqual(['Route', 'Speed', 'Battery']);
  });

  test('without positions it says why there is no route', async () => {
    const html = await exportReport(
      steadyDrive(600, 10, () => ({ lat: undefined, lon: undefined })),
    );
    expect(getPageText(html)).toContain('The car reported no position');
  });

  test('a gap is reported with its length', async () => {
    const samples = samplesAt([[0], [10], [310], [320]], {
      gear: 'D',
      speedKmh: 50,
    });
    expect(getPageText(await exportReport(samples))).toContain(
      'No data for 5 min',
    );
  });

  test('an end on a later day has its date', async () => {
    const samples = chargeSamples({
      start: Date.parse('2026-06-01T23:00:00+02:00'),
    });
    expect(
      getPageText(await exportReport(samples, { kind: 'charge' })),
    ).toContain('23:00 – 2 Jun 2026, 0');
  });

  test.each([
    ['no samples', []],
    ['one sample', steadyDrive(0)],
  ])('with %s it says why there are no charts', async (_, samples) => {
    const html = await exportReport(samples);
    expect(listDrawings(html)).toEqual([]);
    expect(getPageText(html)).toContain('No driving recorded');
  });

  test('the page refers only to the app’s own fonts', async () => {
    const html = await exportReport(driveSamples({ minutes: 5 }));
    expect(html.match(/url\(.*?\)|src=|href=|@import|<script/g)).toEqual([
      'url(/preview/fonts/Poppins-Regular.ttf)',
      'url(/preview/fonts/Poppins-SemiBold.ttf)',
    ]);
  });
});
