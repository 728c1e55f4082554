import { writeTeslaFi } from '../../../dev/loggers/csv';
import { simulateDay } from '../../../dev/loggers/simulatedDay';
import { parseNumber } from '../../../src/files/import/text/cells';
import { createTimestampParser } from '../../../src/files/import/text/timestamps';
import { MINUTE } from '../../../src/utils/clock';
import { samplesOf } from '../../support/database';
import { importFiles, ZONE } from '../../support/importFiles';
import { S } from '../../support/world';

const ISO_DATE = /^(\d{4})-(\d\d)-(\d\d)/gm;
const clean = writeTeslaFi(simulateDay(), S, ZONE);

function reverseRows(text) {
  const [header, ...rows] = text.trimEnd().split('\n');
  return [header, ...rows.reverse()].join('\n');
}

const removeSeconds = text => text.replace(/( \d\d:\d\d):\d\d/g, '$1');

async function importResult(text, answers) {
  const { preview, recordings } = await importFiles(text, answers);
  return {
    rowCount: preview.rowCount,
    skipped: preview.skipped,
    stats: recordings.map(({ stats }) => stats),
  };
}

let expected;
beforeAll(async () => {
  expected = await importResult(clean);
});

test.each([
  ['a byte-order mark', `\uFEFF${clean}`],
  ['CRLF line endings', clean.replaceAll('\n', '\r\n')],
  ['CR line endings', clean.replaceAll('\n', '\r')],
  ['no final line ending', clean.trimEnd()],
  [
    'semicolons and decimal commas',
    clean.replaceAll(',', ';').replaceAll('.', ','),
  ],
  ['tabs', clean.replaceAll(',', '\t')],
  ['a space after each delimiter', clean.replaceAll(',', ', ')],
  ['upper case', clean.toUpperCase()],
  ['lower case', clean.toLowerCase()],
  ['a title row', `My car, May\n\n${clean}`],
  ['empty rows', clean.replaceAll('\n', '\n\n,,,\n')],
  [
    'a line break in a quoted cell',
    clean.replaceAll('Old car', `"Old${'\n'.repeat(200)}car"`),
  ],
  ['the newest row first', reverseRows(clean)],
  ['day-first dates', clean.replace(ISO_DATE, '$3/$2/$1')],
  ['month-first dates', clean.replace(ISO_DATE, '$2/$3/$1')],
])('a file with %s equals the clean file', async (_, text) => {
  expect(await importResult(text)).toEqual(expected);
});

test('a file whose car name is in Latin-1 equals the clean file', async () => {
  const bytes = Buffer.from(clean.replaceAll('Old car', 'Zoé'), 'latin1');
  expect(await importResult({ 'log.csv': new Uint8Array(bytes) })).toEqual(
    expected,
  );
});

describe('dates with day and month both under 13', () => {
  const text = clean.replace(ISO_DATE, '03/04/$1');

  test('raise the date order question', async () => {
    const { questions } = await importFiles(text, { dateOrder: 'dmy' });
    expect(questions.dateOrder.example).toMatch(/^03\/04\/2026/);
  });

  test.each([
    ['dmy', '2026-04-03'],
    ['mdy', '2026-03-04'],
  ])('follow the answer %s', async (dateOrder, expectedDay) => {
    const { recordings } = await importFiles(text, { dateOrder });
    expect(recordings[0].day).toBe(expectedDay);
  });

  test('follow a later unambiguous date, without a question', async () => {
    const laterRow = text.split('\n')[1].replace('03/04', '03/13');
    const { questions, recordings } = await importFiles(text + laterRow);
    expect(questions.dateOrder).toBeUndefined();
    expect(recordings[0].day).toBe('2026-03-04');
  });
});

describe.each([
  ['repeated', '2026-10-24T23:30:00Z'],
  ['skipped', '2026-03-28T23:30:00Z'],
])('a drive through the %s hour of a clock change', (_, startTime) => {
  const startedAt = Date.parse(startTime);
  const samples = Array.from({ length: 181 }, (__, index) => ({
    t: startedAt + index * MINUTE,
    gear: 'D',
    odometerKm: 1000 + index,
  }));
  const text = writeTeslaFi(samples, S, ZONE);

  test.each([
    ['ascending', text],
    ['descending', reverseRows(text)],
  ])('keeps every row of a file in %s order', async (__, contents) => {
    expect((await importFiles(contents)).recordings).toMatchObject([
      { startedAt, sampleCount: 181, stats: { durationS: 3 * 3600, gapS: 0 } },
    ]);
  });
});

test('a newest-first file that ends in the repeated hour is one drive', async () => {
  const startedAt = Date.parse('2026-10-25T00:40:00Z');
  const samples = Array.from({ length: 41 }, (_, index) => ({
    t: startedAt + index * MINUTE,
    gear: 'D',
    odometerKm: 1000 + index,
  }));
  const text = reverseRows(writeTeslaFi(samples, S, ZONE));
  expect((await importFiles(text)).recordings).toMatchObject([
    { startedAt, stats: { durationS: 40 * 60 } },
  ]);
});

test('a newest-first file without seconds keeps the order within each minute', async () => {
  const { database, recordings } = await importFiles(
    reverseRows(removeSeconds(clean)),
  );
  const samples = await samplesOf(database, recordings[0].id);
  const odometersKm = samples.map(sample => sample.odometerKm);
  expect(odometersKm).toEqual([...odometersKm].sort((a, b) => a - b));
});

test('timestamps without seconds keep every row and are flagged', async () => {
  const { preview, recordings } = await importFiles(removeSeconds(clean));
  expect(preview).toMatchObject({ hasEstimatedTimes: true, skipped: [] });
  expect(recordings.map(({ stats }) => stats.distanceKm)).toEqual(
    expected.stats.map(stats => stats.distanceKm),
  );
});

test.each([
  '2024-01-31T15:04:05',
  '2024/01/31 15:04:05',
  '31.01.2024 15:04:05',
  '31/1/24 15:04:05',
  '1/31/2024 3:04:05 PM',
  '1/31/2024, 3:04:05\u202fp.m.',
  '31 JAN 2024 15:04:05',
  '31-Jan-24 15:04:05',
  'January 31, 2024 15:04:05',
  '2024-01-31T20:34:05+05:30',
  '2024-01-31 15:04:05.000Z',
  '45322.6278356',
  '1706713445',
  '1706713445000',
])('parses the timestamp %s', text => {
  expect(createTimestampParser()(text).ms).toBe(
    Date.UTC(2024, 0, 31, 15, 4, 5),
  );
});

test('parses 12 AM as midnight', () => {
  expect(createTimestampParser()('1/31/2024 12:00:00 AM').ms).toBe(
    Date.UTC(2024, 0, 31),
  );
});

test.each([
  '',
  'Total',
  '2024-02-30 10:00:00',
  '2024-01-31 25:00:00',
  '2024-01-31',
  '1970-01-01 00:00:00',
  '01/02/2024 10:00:00',
])('rejects the timestamp "%s"', text => {
  expect(createTimestampParser()(text)).toBeUndefined();
});

test.each([
  ['22,971.5', '.', 22971.5],
  ['22.971,5', ',', 22971.5],
  ['22\u00a0971,5', ',', 22971.5],
  ['22,971', '.', 22971],
  ['22,971', ',', 22.971],
  ['12,5', '.', 12.5],
  ['\u22125', '.', -5],
  ['1.5E+02', '.', 150],
  ['50 %', '.', 50],
  ['12 mph', '.', NaN],
])(
  'parses %s with the decimal mark "%s" as %d',
  (text, decimalMark, expectedValue) => {
    expect(parseNumber(text, decimalMark)).toBe(expectedValue);
  },
);
