import { buildFileName } from '../../src/files/export/fileName';
import { Cancelled } from '../../src/utils/job';
import { setUpExport } from '../support/exports';
import { getTexts, parseCsv, parseHtml, parseXml } from '../support/parsers';
import { steadyDrive } from '../support/samples';

const KINDS = ['samples', 'statistics', 'report', 'route'];

describe('file names', () => {
  test.each([
    ['samples', 'samples.csv', 'text/csv'],
    ['statistics', 'statistics.csv', 'text/csv'],
    ['route', 'route.gpx', 'application/gpx+xml'],
    // The stand-in printer keeps the HTML page.
    ['report', 'report.html', 'application/pdf'],
  ])(
    'the %s file is named after the car and the local start time',
    async (kind, suffix, mimeType) => {
      const { shareFile } = await setUpExport(steadyDrive(10));
      expect(await shareFile(kind)).toMatchObject({
        name: `odowatt-test-car-drive-2026-06-01-1000-${suffix}`,
        mimeType,
      });
    },
  );

  test.each([
    ['../a/b\\c:d?#%\u0000.', 'odowatt-a-b-c-d-log'],
    ['Blåbær ⚡️🚗', 'odowatt-blåbær-log'],
    ['小白', 'odowatt-小白-log'],
    ['🚗', 'odowatt-log'],
    ['x'.repeat(300), `odowatt-${'x'.repeat(24)}-log`],
  ])('the car name %j gives %s', (carName, expected) => {
    expect(buildFileName([carName, 'log'])).toBe(expected);
  });
});

describe.each([
  ['=1+1 <b>&"', '=1+1 <b>&"', `'=1+1 <b>&"`],
  ['Blåbær ⚡🚗', 'Blåbær ⚡🚗', 'Blåbær ⚡🚗'],
  [null, 'Model 3 000001', 'Model 3 000001'],
])('a car named %j', (displayName, expectedName, expectedCell) => {
  let readText;
  beforeAll(async () => {
    ({ readText } = await setUpExport(steadyDrive(10), {
      vehicle: { displayName },
    }));
  });

  test('is text in the statistics CSV', async () => {
    expect(parseCsv(await readText('statistics'))[0].Car).toBe(expectedCell);
  });

  test('is text in the GPX', async () => {
    const [name] = getTexts(parseXml(await readText('route')), 'name');
    expect(name).toBe(`${expectedName}: Drive on 1 Jun 2026`);
  });

  test('is text in the report', async () => {
    const [header] = getTexts(parseHtml(await readText('report')), 'header');
    expect(header).toContain(`${expectedName} · 10:00`);
  });
});

describe('a drive from a saved place', () => {
  let app;
  beforeAll(async () => {
    const samples = steadyDrive(600);
    const { lat, lon } = samples[0];
    app = await setUpExport(samples);
    app.world.services.places.setState({
      places: [{ name: 'Home', lat, lon, radiusM: 100 }],
    });
  });

  test('names it in the statistics CSV', async () => {
    expect(parseCsv(await app.readText('statistics'))).toMatchObject([
      { 'Start place': 'Home', 'End place': '' },
    ]);
  });

  test('names it in the report', async () => {
    expect(await app.readText('report')).toContain('10:10 · From Home');
  });
});

test.each(KINDS)(
  'a cancel in the last step of the %s export leaves no file',
  async kind => {
    const { world, shareFile } = await setUpExport(steadyDrive(600));
    const step = async done => {
      if (done === 1) {
        throw new Cancelled();
      }
    };
    await expect(shareFile(kind, { step })).rejects.toThrow(Cancelled);
    expect(world.files.names()).toEqual([]);
  },
);

test('a failed write leaves no file', async () => {
  const { world, shareFile } = await setUpExport(steadyDrive(10));
  const { create } = world.files;
  jest.spyOn(world.files, 'create').mockImplementation(async name => ({
    ...(await create(name)),
    append: () => Promise.reject(new Error('ENOSPC')),
  }));
  await expect(shareFile('samples')).rejects.toThrow('ENOSPC');
  expect(world.files.names()).toEqual([]);
});

describe('launch', () => {
  test('deletes old export files', async () => {
    const { world, shareFile } = await setUpExport([]);
    await shareFile('samples');
    expect(world.files.names()).toHaveLength(1);
    await world.relaunch();
    expect(world.files.names()).toEqual([]);
  });

  test.each([
    ['never finishes', () => new Promise(() => undefined)],
    ['fails', () => Promise.reject(new Error('EIO'))],
  ])('completes if the deletion %s', async (_, clear) => {
    const { world } = await setUpExport([]);
    jest.spyOn(world.files, 'clear').mockImplementation(clear);
    await expect(world.relaunch()).resolves.toHaveProperty('exporter');
  });
});

describe('ten streamed hours', () => {
  const SAMPLE_COUNT = 10 * 3600 * 4 + 1;
  let app;
  beforeAll(async () => {
    app = await setUpExport(steadyDrive(10 * 3600, 0.25));
  });
  afterEach(() => jest.restoreAllMocks());

  test('the samples CSV has a row for each sample', async () => {
    const lines = (await app.readText('samples')).trimEnd().split('\r\n');
    expect(lines).toHaveLength(1 + SAMPLE_COUNT);
    expect(lines.at(-1)).toMatch(/^2026-06-01T20:00:00.000\+02:00,36000,/);
  });

  test('the GPX has a point for each sample', async () => {
    expect((await app.readText('route')).match(/<trkpt /g)).toHaveLength(
      SAMPLE_COUNT,
    );
  });

  test('the report reads no samples', async () => {
    const eachBlock = jest.spyOn(
      app.world.services.database.samples,
      'eachBlock',
    );
    expect(await app.readText('report')).toContain('720.0');
    expect(eachBlock).not.toHaveBeenCalled();
  });
});

test.each(['samples', 'route'])(
  'the %s export reports progress after each batch',
  async kind => {
    const { shareFile } = await setUpExport(steadyDrive(319));
    const step = jest.fn(async () => undefined);
    await shareFile(kind, { step });
    expect(step.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  },
);

test('the samples CSV does not call Intl for each row', async () => {
  const recording = { zone: 'Europe/Oslo' };
  const { shareFile } = await setUpExport(steadyDrive(1000), { recording });
  const format = jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');
  await shareFile('samples');
  expect(format.mock.calls.length).toBeLessThanOrEqual(2);
  format.mockRestore();
});
