import { strToU8, zipSync } from 'fflate';
import { writeTeslaFi, writeTessie } from '../../../dev/loggers/csv';
import { simulateDay } from '../../../dev/loggers/simulatedDay';
import {
  buildTeslaMateTables,
  writeTeslaMate,
} from '../../../dev/loggers/teslaMate';
import { unattended } from '../../../src/utils/job';
import { everyTable } from '../../support/everyTable';
import { importFiles, ZONE } from '../../support/importFiles';
import { aWorld, S } from '../../support/world';

const day = simulateDay();
const teslaFi = writeTeslaFi(day, S, ZONE);
const tessie = writeTessie(day, ZONE, 'CEST');
const teslaMate = writeTeslaMate(buildTeslaMateTables(day, S));
const zip = zipSync({ 'log.csv': strToU8(teslaFi) });

function editLine(lineNumber, pattern, replacement) {
  const lines = teslaFi.split('\n');
  lines[lineNumber - 1] = lines[lineNumber - 1].replace(pattern, replacement);
  return lines.join('\n');
}

test.each([
  [
    'invalidTimestamp',
    editLine(3, /^[^,]+/, 'yesterday'),
    'log.csv, line 3: “yesterday” in the column Date',
  ],
  [
    'invalidNumber',
    editLine(4, /$/, '#REF!'),
    'line 4: “#REF!” in the column elevation',
  ],
  ['invalidNumber', editLine(4, /$/, '1e300'), 'line 4: “1e300”'],
  ['columnCount', editLine(5, 'Old car', 'Old, red, car'), 'line 5.'],
  ['columnCount', teslaFi.slice(0, -20), `line ${day.length + 1}.`],
  ['columnCount', tessie.slice(0, -3), `line ${day.length + 1}.`],
])(
  'a row skipped as %s is counted and located (%#)',
  async (reason, text, explanation) => {
    const { preview } = await importFiles(text);
    expect(preview).toMatchObject({
      rowCount: day.length,
      newCount: 3,
      skipped: [
        {
          reason,
          rowCount: 1,
          explanation: expect.stringContaining(explanation),
        },
      ],
    });
  },
);

test('the rows of a file that is picked twice are counted as duplicates', async () => {
  const { preview } = await importFiles({ 'a.csv': teslaFi, 'b.csv': teslaFi });
  expect(preview).toMatchObject({
    newCount: 3,
    skipped: [{ reason: 'duplicate', rowCount: day.length }],
  });
});

test.each([
  ['an empty file', '', 'is empty'],
  ['an unknown table', 'name,price\nmilk,2\n', 'no header row'],
  [
    'UTF-16 text',
    { 'log.csv': Buffer.from(`\uFEFF${teslaFi}`, 'utf16le') },
    'UTF-8',
  ],
  ['an Odowatt backup', '{"format":"odowatt-backup"}\n', 'under Restore'],
  ['two formats', { 'a.csv': teslaFi, 'b.csv': tessie }, 'different exports'],
  [
    'a missing column',
    teslaFi.replace('charging_state', 'x'),
    'lacks the column charging_state',
  ],
  ['an unknown unit', tessie.replace('(mph)', '(knots)'), 'Speed (knots)'],
  [
    'a column of invalid numbers',
    teslaFi.replace(/,$/gm, ',high'),
    'line 2: “high”',
  ],
  [
    'an unclosed quote',
    editLine(3, 'Old car', '"Old car'),
    'line 3: a quotation mark',
  ],
  [
    'a truncated zip',
    { 'logs.zip': zip.subarray(0, zip.length / 2) },
    'logs.zip is damaged',
  ],
  [
    'a zip without CSV files',
    { 'log.xlsx': zipSync({ 'sheet.xml': strToU8('<a/>') }) },
    'not a workbook',
  ],
  ['a truncated dump', teslaMate.slice(0, -100), 'cut short'],
  [
    'a dump of another database',
    writeTeslaMate({ 'public.cars': [] }),
    'the table positions',
  ],
  ['a custom-format dump', 'PGDMP\x01\x0e\n', 'compressed database backup'],
])('%s is refused and changes nothing', async (_, contents, message) => {
  const world = await aWorld();
  const expectedTables = await everyTable(world.services.database);
  await expect(importFiles(contents, { world })).rejects.toThrow(message);
  expect(await everyTable(world.services.database)).toEqual(expectedTables);
});

test('a line over the length limit is refused without reading the rest of the file', async () => {
  const { importer } = (await aWorld()).services;
  let bytesRead = 0;
  const file = {
    name: 'log.csv',
    size: 2 ** 32,
    async read(_, length) {
      bytesRead += length;
      return new Uint8Array(length).fill(65);
    },
  };
  await expect(importer.inspect([file], unattended)).rejects.toThrow(
    'line 1: the line is longer than the limit of 100,000 characters',
  );
  expect(bytesRead).toBeLessThan(300_000);
});
