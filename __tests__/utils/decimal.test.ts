import { i18n } from '../../src/locales';
import {
  createDecimalSchema,
  formatDecimalInput,
} from '../../src/utils/decimal';

const parseText = (text, separator = '.') =>
  createDecimalSchema(i18n.t, separator, { max: 5000 }).safeParse(text);

describe.each(['.', ','])('where the decimal separator is "%s"', separator => {
  it.each([
    ['0,315', 0.315],
    ['0.315', 0.315],
    [',5', 0.5],
    [' 12. ', 12],
    ['1 234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['', null],
  ])('"%s" parses as %s', (text, expected) => {
    expect(parseText(text, separator).data).toBe(expected);
  });

  it('a formatted value parses as itself', () => {
    expect(
      parseText(formatDecimalInput(1.234, separator), separator).data,
    ).toBe(1.234);
  });
});

it.each([
  ['1,234', 'could mean thousands or decimals'],
  ['1.2.3', 'Enter only a number'],
  ['31 ct', 'Enter only a number'],
  ['1e3', 'Enter only a number'],
  ['-1', 'Enter 0 or more'],
  ['5001', 'Enter 5000 or less'],
])('"%s" is rejected with "%s"', (text, expectedMessage) => {
  expect(parseText(text).error.issues).toMatchObject([
    { message: expect.stringContaining(expectedMessage) },
  ]);
});
