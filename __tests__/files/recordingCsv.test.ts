import fs from 'node:fs';
import { chargeSamples } from '../../dev/demo/samples';
import { VIN } from '../support/builders';
import { setUpExport } from '../support/exports';
import { parseCsv } from '../support/parsers';
import { samplesAt, steadyDrive } from '../support/samples';

async function exportRows(kind, samples, options) {
  const { readText } = await setUpExport(samples, options);
  return parseCsv(await readText(kind));
}

/** The column names in the first cells of the table under this heading of docs/exports.md. */
function readDocumentedColumns(heading) {
  const sections = fs.readFileSync('docs/exports.md', 'utf8').split(/^#+ /m);
  const section = sections.find(text => text.startsWith(`${heading}\n`));
  const firstCells = section.match(/^\| `[^|]+/gm).join();
  return [...firstCells.matchAll(/`([^`]+)`/g)].map(([, name]) => name);
}

describe('samples CSV', () => {
  const FULL_SAMPLE = {
    coarse: true,
    lat: -33.868819,
    lon: 151.209295,
    speedKmh: 80.4672,
    powerKw: -12.5,
    soc: 71,
    usableSoc: 70,
    elevationM: 30.48,
    headingDeg: 285,
    odometerKm: 1609.344,
    gear: 'D',
    insideTempC: 20,
    outsideTempC: -5,
    ratedRangeKm: 321.8688,
    energyAddedKwh: 15.29,
    rangeAddedKm: 96.56064,
    chargingState: 'Charging',
    chargerPowerKw: 11,
    chargerVolts: 230,
    chargerAmps: 16,
    chargerPhases: 3,
    current: 'AC',
  };
  const fullSamples = samplesAt([[0.25, FULL_SAMPLE]]);

  test('holds every field of a sample', async () => {
    expect(await exportRows('samples', fullSamples)).toEqual([
      {
        Time: '2026-06-01T10:00:00.250+02:00',
        'Elapsed (s)': '0',
        'Latitude (°)': '-33.868819',
        'Longitude (°)': '151.209295',
        'Speed (km/h)': '80.467',
        'Power (kW)': '-12.5',
        'Battery (%)': '71',
        'Usable battery (%)': '70',
        'Elevation (m)': '30.48',
        'Heading (°)': '285',
        'Odometer (km)': '1609.344',
        Gear: 'D',
        'Inside temperature (°C)': '20',
        'Outside temperature (°C)': '-5',
        'Rated range (km)': '321.869',
        'Energy added (kWh)': '15.29',
        'Range added (km)': '96.561',
        'Charging state': 'Charging',
        'Charger power (kW)': '11',
        'Charger voltage (V)': '230',
        'Charger current (A)': '16',
        'Charger phases': '3',
        'Charger type': 'AC',
        Source: 'stream',
        'After gap': '0',
      },
    ]);
  });

  test('has the documented columns, in order', async () => {
    const [row] = await exportRows('samples', fullSamples);
    expect(Object.keys(row)).toEqual(readDocumentedColumns('Samples CSV'));
  });

  test('uses the units of the recording’s car', async () => {
    const { world, readText } = await setUpExport(fullSamples);
    await world.services.settings
      .getState()
      .changeCar(VIN, { distanceUnit: 'mi', tempUnit: 'F' });
    expect(parseCsv(await readText('samples'))).toMatchObject([
      {
        'Speed (mph)': '50',
        'Elevation (ft)': '100',
        'Odometer (mi)': '1000',
        'Inside temperature (°F)': '68',
        'Rated range (mi)': '200',
      },
    ]);
  });

  test('follows a region with a decimal comma', async () => {
    const { readText } = await setUpExport(fullSamples, { locale: 'de-DE' });
    expect(parseCsv(await readText('samples'), ';')).toMatchObject([
      { Time: '2026-06-01T10:00:00.250+02:00', 'Power (kW)': '-12,5' },
    ]);
  });

  test('is only the header for a recording without samples', async () => {
    const { readText } = await setUpExport([]);
    expect(await readText('samples')).toMatch(/^\ufeffTime,.+\r\n$/);
  });

  test('leaves missing position and power empty', async () => {
    expect(
      await exportRows('samples', samplesAt([[0, { speedKmh: 0 }]])),
    ).toMatchObject([
      {
        'Speed (km/h)': '0',
        'Latitude (°)': '',
        'Longitude (°)': '',
        'Power (kW)': '',
      },
    ]);
  });

  test('marks the sample after a long step or a pause', async () => {
    const samples = samplesAt([
      [0],
      [120],
      [241],
      [250, { afterGap: true }],
      [260],
    ]);
    const rows = await exportRows('samples', samples);
    expect(rows.map(row => row['After gap'])).toEqual([
      '0',
      '0',
      '1',
      '1',
      '0',
    ]);
  });

  test.each([
    ['2026-03-29T01:59:30.000+01:00', '2026-03-29T03:00:30.000+02:00'],
    ['2026-10-25T02:59:30.000+02:00', '2026-10-25T02:00:30.000+01:00'],
  ])(
    'changes the offset at the clock change after %s',
    async (before, after) => {
      const samples = [before, after].map(time => ({ t: Date.parse(time) }));
      expect(await exportRows('samples', samples)).toMatchObject([
        { Time: before, 'Elapsed (s)': '0' },
        { Time: after, 'Elapsed (s)': '60' },
      ]);
    },
  );

  test('uses the recording’s time zone, not the phone’s', async () => {
    const recording = { zone: 'America/New_York' };
    const [row] = await exportRows('samples', samplesAt([[0]]), {
      recording,
      zone: 'Asia/Tokyo',
    });
    expect(row.Time).toBe('2026-06-01T04:00:00.000-04:00');
  });
});

describe('statistics CSV', () => {
  const charge = { recording: { kind: 'charge' } };

  test('holds a drive’s figures in one row', async () => {
    const recording = { note: 'Roof box, "full"' };
    expect(
      await exportRows('statistics', steadyDrive(600), { recording }),
    ).toMatchObject([
      {
        Car: 'Test car',
        Kind: 'drive',
        Start: '2026-06-01T10:00:00.000+02:00',
        End: '2026-06-01T10:10:00.000+02:00',
        'Distance (km)': '12',
        'Duration (s)': '600',
        'Average speed (km/h)': '72',
        'Consumption (Wh/km)': '250',
        'Energy used (kWh)': '3',
        Samples: '601',
        Remarks: '',
        Note: 'Roof box, "full"',
      },
    ]);
  });

  test('holds a charge’s figures', async () => {
    const samples = samplesAt(
      [
        [0, { soc: 50, energyAddedKwh: 0 }],
        [60, { soc: 52, energyAddedKwh: 1.5 }],
      ],
      { chargingState: 'Charging', chargerPowerKw: 90 },
    );
    expect(await exportRows('statistics', samples, charge)).toMatchObject([
      {
        Kind: 'charge',
        'Energy added (kWh)': '1.5',
        'Battery at end (%)': '52',
        'Peak power (kW)': '90',
      },
    ]);
  });

  test('leaves energy empty without power readings', async () => {
    const samples = steadyDrive(600, 10, () => ({ powerKw: undefined }));
    expect(await exportRows('statistics', samples)).toMatchObject([
      {
        'Distance (km)': '12',
        'Energy used (kWh)': '',
        'Consumption (Wh/km)': '',
      },
    ]);
  });

  test('remarks that energy from polled power is approximate', async () => {
    const [row] = await exportRows('statistics', steadyDrive(600, 10));
    expect(row.Remarks).toContain('Energy used: Approximate.');
  });

  test('leaves the figures empty for a recording without samples', async () => {
    expect(await exportRows('statistics', [])).toMatchObject([
      { 'Distance (km)': '', 'Duration (s)': '', Samples: '0' },
    ]);
  });

  test.each([
    ['Drive figures', steadyDrive(10), {}],
    ['Charge figures', chargeSamples(), charge],
  ])(
    'has the documented columns of "%s", in order',
    async (heading, samples, options) => {
      const expected = readDocumentedColumns('Statistics CSV');
      expected.splice(
        expected.indexOf('Samples'),
        0,
        ...readDocumentedColumns(heading),
      );
      const [row] = await exportRows('statistics', samples, options);
      expect(Object.keys(row)).toEqual(expected);
    },
  );
});
