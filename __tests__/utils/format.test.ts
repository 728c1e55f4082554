import { i18n } from '../../src/locales';
import { createFormat } from '../../src/utils/format';
import { METRIC } from '../../src/utils/units';
import { aVehicle } from '../support/builders';

const region = { decimalSeparator: '.', timeZone: () => 'UTC' };
const metric = createFormat(i18n.t, region, METRIC);
const imperial = createFormat(i18n.t, region, {
  distanceUnit: 'mi',
  tempUnit: 'F',
  pressureUnit: 'psi',
});

test.each([
  ['temperature', 20, '20 °C', '68 °F'],
  ['distance', 1609.344, '1,609.3 km', '1,000.0 mi'],
  ['consumption', 150, '150 Wh/km', '241 Wh/mi'],
  ['length', 100, '100 m', '328 ft'],
  ['pressure', 2.9, '2.90 bar', '42 psi'],
  ['power', -0.2, '0 kW', '0 kW'],
  ['speed', undefined, 'not available', 'not available'],
  ['speed', NaN, 'not available', 'not available'],
])('a %s of %s reads %s or %s', (quantity, value, inMetric, inImperial) => {
  expect(metric.text(quantity, value)).toBe(inMetric);
  expect(imperial.text(quantity, value)).toBe(inImperial);
});

test("numbers follow the phone's decimal comma", () => {
  const comma = { ...region, decimalSeparator: ',' };
  expect(createFormat(i18n.t, comma, METRIC).number(-1234.5, 1)).toBe(
    '-1.234,5',
  );
});

test('long waits read in hours and minutes', () => {
  expect([45, 922, 40_000].map(metric.duration)).toEqual([
    '45 s',
    '15 min',
    '11 h 7 min',
  ]);
});

test('a car with no name goes by its model and VIN ending', () => {
  expect(metric.carName(aVehicle({ displayName: null }))).toBe(
    'Model 3 000001',
  );
});
