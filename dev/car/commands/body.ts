import { z } from 'zod';
import type { Position } from '../../../src/types/common';
import { metresApart, pointOf } from '../landscape';
import { PLACES } from '../places';
import { has, type Car } from '../state';
import { apply, change, command, coordinates, inPark, needs } from './command';

const OPENER_REACH_M = 60;
const USER_NEARBY_M = 200;
const TOO_FAR = 'too_far_from_vehicle';

export const isAtGarage = ({ state }: Car) =>
  metresApart(state.point, PLACES.home.point) <= OPENER_REACH_M;

const isBeside = ({ state }: Car, user: Position) =>
  metresApart(state.point, pointOf(user)) <= USER_NEARBY_M;

const signal = command({}, () => undefined, inPark);

export const bodyCommands = {
  door_lock: command({}, car => apply(car, { locked: true })),
  door_unlock: command({}, car => apply(car, { locked: false })),
  flash_lights: signal,
  honk_horn: signal,
  actuate_trunk: command(
    { which_trunk: z.enum(['front', 'rear']) },
    (car, { which_trunk }) => {
      const closes = car.state.rearTrunkOpen && has(car, 'poweredLiftgate');
      apply(
        car,
        which_trunk === 'front'
          ? { frontTrunkOpen: true }
          : { rearTrunkOpen: !closes },
      );
    },
    inPark,
  ),
  window_control: command(
    {
      command: z.enum(['vent', 'close']),
      lat: coordinates.lat.default(0),
      lon: coordinates.lon.default(0),
    },
    (car, body) =>
      body.command === 'close' && !isBeside(car, body)
        ? TOO_FAR
        : apply(car, { windowsOpen: body.command === 'vent' }),
  ),
  sun_roof_control: command(
    { state: z.enum(['vent', 'close', 'stop']) },
    (car, { state }) =>
      state === 'stop'
        ? undefined
        : change(car, { sunroofOpen: state === 'vent' }),
    needs('sunroof'),
  ),
  // The car sends its signal wherever it is, and cannot tell whether a door heard it.
  trigger_homelink: command(
    coordinates,
    (car, user) =>
      isBeside(car, user)
        ? apply(car, { garageOpen: car.state.garageOpen !== isAtGarage(car) })
        : TOO_FAR,
    needs('opener'),
  ),
};
