import { parseReading } from '../../src/networking/reading';
import { parseCommandReply } from '../../src/networking/replies';

const parse = response => parseReading(JSON.stringify({ response }), 5000);

test('distances are miles on the wire, whatever the car displays', () => {
  const { drive, display } = parse({
    gui_settings: { gui_distance_units: 'km/hr' },
    vehicle_state: { odometer: 1000 },
    drive_state: { speed: 50, shift_state: 'D', power: -12 },
  });
  expect(drive).toEqual({
    odometerKm: expect.closeTo(1609.344, 9),
    speedKmh: expect.closeTo(80.4672, 9),
    gear: 'D',
    powerKw: -12,
  });
  expect(display).toEqual({ distanceUnit: 'km' });
});

test.each(
  [null, '', ' ', '<invalid>', 'n/a', {}, [], true].map(value => [value]),
)('a battery level of %j is missing, and costs no other field', odd => {
  const { battery } = parse({
    charge_state: { battery_level: odd, usable_battery_level: '61' },
    climate_state: odd,
  });
  expect(battery).toEqual({ usableLevel: 61 });
});

test('zeros that stand for no value are missing', () => {
  const { drive, tyres, t } = parse({
    drive_state: { latitude: 0, longitude: 0, power: 0, speed: null },
    vehicle_state: {
      odometer: 0,
      tpms_pressure_fl: 2.9,
      tpms_pressure_fr: null,
      tpms_pressure_rl: 0,
      tpms_pressure_rr: 2.8,
    },
  });
  expect(drive).toEqual({ powerKw: 0 });
  expect(tyres.pressureBar).toEqual({ frontLeft: 2.9, rearRight: 2.8 });
  expect(t).toBe(5000);
});

test.each([
  [false, { frontLeft: true, frontRight: false }, { rearLeft: true }],
  [true, { frontLeft: false, frontRight: true }, { rearRight: true }],
])('with rhd %s, the driver’s side is the car’s own', (rhd, doors, windows) => {
  const { body } = parse({
    vehicle_config: { rhd },
    vehicle_state: { df: 1, pf: 0, rd_window: 2 },
  });
  expect(body).toEqual({ doors, windows });
});

test('schedules have their days, and only the times that are switched on', () => {
  const entry = {
    id: 7,
    enabled: true,
    days_of_week: 65,
    latitude: 50,
    longitude: 8,
  };
  const { schedules } = parse({
    charge_state: {},
    charge_schedule_data: {
      charge_schedules: [
        {
          ...entry,
          start_enabled: true,
          start_time: 0,
          end_enabled: false,
          end_time: 360,
        },
        null,
      ],
    },
    preconditioning_schedule_data: {
      precondition_schedules: [{ ...entry, precondition_time: 450 }],
    },
  });
  const parsed = {
    id: '7',
    enabled: true,
    oneTime: false,
    days: [0, 6],
    place: { lat: 50, lon: 8 },
  };
  expect(schedules).toEqual({
    charge: [{ ...parsed, startMinute: 0 }],
    precondition: [{ ...parsed, endMinute: 450 }],
  });
});

test.each(['', '<html>', '{"response":null}', '{"response":{"id":1}}'])(
  '%j is no reading',
  text => {
    expect(() => parseReading(text, 0)).toThrow('badReply');
  },
);

test('a refusal’s reason is also found under the key `string`', () => {
  expect(
    parseCommandReply('{"response":{"result":false,"string":"is_charging"}}'),
  ).toEqual({ ok: false, reason: 'is_charging' });
});
