import { convertedValue } from '../../src/analysis/rawData/converted';
import { maskReply, maskValue } from '../../src/analysis/rawData/mask';
import {
  countValues,
  filterTree,
  rowsOf,
} from '../../src/analysis/rawData/rows';
import { buildTree } from '../../src/analysis/rawData/tree';
import { aFormat } from '../support/format';

const REPLY = `{"response": {
  "id": 12345678901234567, "vin": "5YJSA1E21FF000010", "display_name": "Car 5YJSA1E21FF000010",
  "tokens": ["aaaa", "bbbb"], "backseat_token": "cccc", "color": null, "flags": [],
  "charge_state": {"battery_level": 78, "battery_range": 100.0, "charging_state": "Charging"},
  "drive_state": {"latitude": 48.858222, "native_longitude": 2.2945, "active_route_destination": "Home", "heading": 182},
  "vehicle_state": {"software_update": {"status": ""}}
}, "error": ""}`;

const leaves = tree =>
  rowsOf(tree, () => true)
    .map(row => row.node)
    .filter(node => node.children.length === 0);

const find = (query, changedOnly = false, tree = buildTree(REPLY)) =>
  leaves(filterTree(tree, { query, changedOnly }));

const lines = nodes => nodes.map(({ path, text }) => `${path} ${text}`);

describe('the tree', () => {
  test('has a shut group for each top-level key, and loses no value', () => {
    const tree = buildTree(REPLY);
    expect(rowsOf(tree, () => false).map(row => row.node.key)).toEqual([
      'charge_state',
      'drive_state',
      'vehicle_state',
      'response',
      'error',
    ]);
    expect(countValues(tree)).toBe(17);
  });

  test('spells each value as the car did', () => {
    expect(lines(find(''))).toEqual(
      expect.arrayContaining([
        'response.id 12345678901234567',
        'response.color null',
        'response.flags []',
        'charge_state.battery_range 100.0',
        'vehicle_state.software_update.status ""',
      ]),
    );
  });

  test.each([
    ['{"response": true}', ['response true']],
    ['{"response": {}}', ['response {}']],
    ['{"response": {"a": 1, "a": 2}}', ['response.a 2']],
    ['{"response": [{"a": 1}]}', ['0.a 1']],
    ['Not in service', ['response "Not in service"']],
  ])('shows the odd reply %s', (text, expected) => {
    expect(lines(leaves(buildTree(text)))).toEqual(expected);
  });
});

describe('filters', () => {
  test.each([
    ['Battery Level', ['charge_state.battery_level 78']],
    ['"charging"', ['charge_state.charging_state "Charging"']],
    ['901234567', ['response.id 12345678901234567']],
    ['(.*', []],
  ])('search finds %s in keys and values', (query, expected) => {
    expect(lines(find(query))).toEqual(expected);
  });

  test('changed, new and dropped fields all count as changes', () => {
    const tree = buildTree(
      '{"response": {"car": {"same": 1, "level": 79, "fresh": true}}}',
      '{"response": {"car": {"same": 1, "level": 78, "route": {"to": "Home"}}}}',
    );
    expect(
      find('', true, tree).map(({ path, was, text }) => [path, was, text]),
    ).toEqual([
      ['car.level', '78', '79'],
      ['car.fresh', '', 'true'],
      ['car.route.to', '"Home"', ''],
    ]);
    expect(find('', false, tree).map(node => node.key)).toEqual([
      'same',
      'level',
      'fresh',
    ]);
  });

  test('a first reading has no changes', () => {
    expect(find('', true)).toEqual([]);
  });
});

describe('masking', () => {
  test('always hides tokens, and keeps long ids exact', () => {
    const text = maskReply(REPLY, false);
    expect(text).not.toMatch(/aaaa|bbbb|cccc/);
    expect(text).toContain('"id": 12345678901234567');
    expect(text).toContain('"latitude": 48.858222');
    expect(text).toContain('"vin": "5YJSA1E21FF000010"');
    expect(find('token').map(maskValue)).toEqual(['***', '***', '***']);
    expect(find('charging_state').map(maskValue)).toEqual(['Charging']);
  });

  test('hides a cut-off reply whole if it names a token', () => {
    expect(maskReply('{"tokens": ["aaaa', false)).toBe('"***"');
  });

  test('hides the VIN and every position when asked', () => {
    const { response } = JSON.parse(maskReply(REPLY, true));
    expect(response).toMatchObject({ vin: '***', display_name: 'Car ***' });
    expect(response.drive_state).toEqual({
      latitude: '***',
      native_longitude: '***',
      active_route_destination: '***',
      heading: 182,
    });
  });

  test('hides which chargers are near, since they give the position away', () => {
    const site = {
      name: 'Mill Road',
      location: { lat: 1, long: 2 },
      distance_miles: 0.4,
      total_stalls: 8,
    };
    expect(JSON.parse(maskReply(JSON.stringify([site]), true))).toEqual([
      { name: '***', location: '***', distance_miles: '***', total_stalls: 8 },
    ]);
  });
});

test.each([
  ['odometer', '1000', '1,609.3 km', '1,000.0 mi'],
  ['charge_miles_added_rated', '25.5', '41.0 km', '25.5 mi'],
  ['current_limit_mph', '85.0', '137 km/h', '85 mph'],
  ['inside_temp', '20', '20 °C', '68 °F'],
  ['tpms_pressure_fl', '2.9', '2.90 bar', '42 psi'],
  ['time_to_full_charge', '0.25', '15 min', '15 min'],
  ['scheduled_departure_time_minutes', '450', '07:30', '07:30'],
  ['gps_as_of', '1780300800', '1 Jun 2026, 10:00', '1 Jun 2026, 10:00'],
  ['timestamp', '1e300', undefined, undefined],
  ['inside_temp', 'null', undefined, undefined],
  ['left_temp_direction', '-309', undefined, undefined],
])('converts %s %s', (key, text, metric, imperial) => {
  const shown = units => convertedValue({ key, text }, aFormat(units));
  expect(shown()).toBe(metric);
  expect(
    shown({ distanceUnit: 'mi', tempUnit: 'F', pressureUnit: 'psi' }),
  ).toBe(imperial);
});
