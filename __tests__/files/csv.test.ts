import fc from 'fast-check';
import { writeCsv } from '../../src/files/csv';
import { createColumnBuilder } from '../../src/utils/csvColumns';
import { unattended } from '../../src/utils/job';
import { aFormat } from '../support/format';
import { parseCsv } from '../support/parsers';

const HEADER = '\ufeffId,Value\r\n';

/** Writes a table with an id column and one row for each of `cells`. */
async function encodeCells(cells, decimalSeparator = '.') {
  const columns = [
    { header: 'Id', getCell: () => 1 },
    { header: 'Value', getCell: cell => cell },
  ];
  let text = '';
  const file = { append: async piece => (text += piece) };
  await writeCsv(
    file,
    { columns, rows: cells },
    { decimalSeparator },
    unattended,
  );
  return text;
}

describe('writeCsv', () => {
  test('an empty table is a byte-order mark and the header', async () => {
    expect(await encodeCells([])).toBe(HEADER);
  });

  test('a decimal comma brings semicolons, and leaves points in text', async () => {
    expect(await encodeCells([-1234.5, 'v1.2'], ',')).toBe(
      '\ufeffId;Value\r\n1;-1234,5\r\n1;v1.2\r\n',
    );
  });

  test.each([null, undefined, NaN, Infinity])(
    '%p is an empty cell',
    async cell => {
      expect(await encodeCells([cell])).toBe(`${HEADER}1,\r\n`);
    },
  );

  test('zero and negative numbers stay numbers', async () => {
    expect(await encodeCells([0, -0, -12.5])).toBe(
      `${HEADER}1,0\r\n1,0\r\n1,-12.5\r\n`,
    );
  });

  test.each(['=1+1', '+49 30', '-5', '@SUM(A1)', '\t=1', ' =1', '=1\n+1'])(
    'the text %j gets an apostrophe',
    async text => {
      expect(parseCsv(await encodeCells([text]))[0].Value).toBe(`'${text}`);
    },
  );

  test('text with delimiters, quotes and line breaks is read back unchanged', () => {
    const unit = fc.constantFrom(',', ';', '"', '\n', '\r\n', ' ', 'å', '🚗');
    const texts = fc.string({ unit }).map(text => `a${text}`);
    return fc.assert(
      fc.asyncProperty(texts, async text => {
        expect(parseCsv(await encodeCells([text]))).toEqual([
          { Id: '1', Value: text },
        ]);
      }),
      { seed: 1 },
    );
  });

  test('rows keep their order across batches', async () => {
    const cells = Array.from({ length: 250 }, (_, index) => index);
    expect(
      parseCsv(await encodeCells(cells)).map(row => Number(row.Value)),
    ).toEqual(cells);
  });
});

describe('createColumnBuilder', () => {
  const builder = createColumnBuilder(
    aFormat({ distanceUnit: 'mi', tempUnit: 'F', pressureUnit: 'psi' }),
  );
  const temperature = builder.createQuantityColumn(
    'Outside',
    'temperature',
    value => value,
  );

  test('a quantity is converted to the unit in its header', () => {
    expect([temperature.header, temperature.getCell(20)]).toEqual([
      'Outside (°F)',
      68,
    ]);
  });

  test('a missing quantity is not converted as zero', () => {
    expect(temperature.getCell(null)).toBeNull();
  });

  test.each([
    ['UTC', '2026-01-15T12:00:00.250+00:00'],
    ['Asia/Kathmandu', '2026-01-15T17:45:00.250+05:45'],
    ['America/St_Johns', '2026-01-15T08:30:00.250-03:30'],
  ])('a time in %s has that offset', (zone, expected) => {
    const time = builder.createTimeColumn(
      'Time',
      t => t,
      () => zone,
    );
    expect(time.getCell(Date.parse('2026-01-15T12:00:00.250Z'))).toBe(expected);
  });
});
