const before = { climateOn: true };

const heaters = [
  ['frontLeftHeater', 'high', { heater: 0, level: 3 }],
  ['frontRightHeater', 'medium', { heater: 1, level: 2 }],
  ['rearLeftHeater', 'low', { heater: 2, level: 1 }],
  ['rearCenterHeater', 'off', { heater: 4, level: 0 }],
  ['rearRightHeater', 'high', { heater: 5, level: 3 }],
  ['thirdLeftHeater', 'medium', { heater: 7, level: 2 }],
  ['thirdRightHeater', 'low', { heater: 8, level: 1 }],
].map(([id, level, body]) => ({
  id,
  values: { level },
  name: 'remote_seat_heater_request',
  body,
  before,
  after: { seatHeat: { [body.heater]: body.level } },
}));

const coolers = [
  ['frontLeftCooler', 'high', { seat_position: 1, seat_cooler_level: 3 }],
  ['frontRightCooler', 'low', { seat_position: 2, seat_cooler_level: 1 }],
].map(([id, level, body]) => ({
  id,
  values: { level },
  name: 'remote_seat_cooler_request',
  body,
  before,
  after: { seatCooling: { [body.seat_position]: body.seat_cooler_level } },
}));

const autoSeats = [
  ['frontLeftAuto', 1],
  ['frontRightAuto', 2],
].map(([id, position]) => ({
  id,
  values: { on: true },
  name: 'remote_auto_seat_climate_request',
  body: { auto_seat_position: position, auto_climate_on: true },
  before,
  after: { autoSeatClimate: { [position]: true } },
}));

export const SEAT_CASES = [
  ...heaters,
  ...coolers,
  ...autoSeats,
  {
    id: 'wheelHeater',
    values: { on: true },
    name: 'remote_steering_wheel_heater_request',
    body: { on: true },
    before,
    after: { wheelHeater: true },
  },
];
