import type { Reading, Seat } from '../../types/reading';
import { command, type Group, type SeatPlan } from '../command';
import { choice, flag } from '../params';

/** In the order of the car's own numbers for them. */
export const SEAT_LEVELS = ['off', 'low', 'medium', 'high'] as const;

const levelOf = (level: number | undefined) => ({
  level: level === undefined ? undefined : SEAT_LEVELS[level],
});

function isHeated(seat: Seat, reading: Reading | undefined) {
  const front = seat === 'frontLeft' || seat === 'frontRight';
  // Some cars report a level for rear seats that have no heater.
  return (
    front ||
    (reading?.climate.seatHeat?.[seat] !== undefined &&
      reading.equipment.rearSeatHeaters !== false)
  );
}

const heater = (seat: Seat, number: number) =>
  command({
    id: `${seat}Heater`,
    icon: 'fire',
    params: { level: choice(SEAT_LEVELS) },
    applies: reading => isHeated(seat, reading),
    present: ({ climate }) => levelOf(climate.seatHeat?.[seat]),
    name: 'remote_seat_heater_request',
    body: ({ level }) => ({
      seat_position: number,
      level: SEAT_LEVELS.indexOf(level),
    }),
  });

const cooler = (seat: 'frontLeft' | 'frontRight', number: number) =>
  command({
    id: `${seat}Cooler`,
    icon: 'snowflake',
    params: { level: choice(SEAT_LEVELS) },
    applies: reading => reading?.equipment.seatCooling,
    present: ({ climate }) => levelOf(climate.seatCooling?.[seat]),
    name: 'remote_seat_cooler_request',
    body: ({ level }) => ({
      seat_position: number,
      seat_cooler_level: SEAT_LEVELS.indexOf(level),
    }),
  });

const createAutoSeatCommand = (
  seat: 'frontLeft' | 'frontRight',
  position: number,
) =>
  command({
    id: `${seat}Auto`,
    icon: 'wand-magic-sparkles',
    params: { on: flag },
    applies: reading => reading?.climate.seatAuto?.[seat] !== undefined,
    present: ({ climate }) => ({ on: climate.seatAuto?.[seat] }),
    name: 'remote_auto_seat_climate_request',
    body: ({ on }) => ({ auto_seat_position: position, auto_climate_on: on }),
  });

const wheelHeater = command({
  id: 'wheelHeater',
  icon: 'life-ring',
  params: { on: flag },
  applies: reading => reading?.climate.wheelHeater !== undefined,
  present: ({ climate }) => ({ on: climate.wheelHeater }),
  name: 'remote_steering_wheel_heater_request',
  body: ({ on }) => ({ on }),
});

export const seatCoolers: SeatPlan = {
  seats: [[cooler('frontLeft', 1), cooler('frontRight', 2)]],
};

export const autoSeats = [
  createAutoSeatCommand('frontLeft', 1),
  createAutoSeatCommand('frontRight', 2),
];

const seatHeaters: SeatPlan = {
  seats: [
    [heater('frontLeft', 0), heater('frontRight', 1)],
    // 3 and 6 are the rear backrests.
    [heater('rearLeft', 2), heater('rearCenter', 4), heater('rearRight', 5)],
    [heater('thirdLeft', 7), heater('thirdRight', 8)],
  ],
};

export const seats: Group = {
  id: 'seats',
  icon: 'fire',
  rows: [seatHeaters, wheelHeater],
};
