import { z } from 'zod';
import type { Feature } from '../profiles';
import { has, type Car, type CarState } from '../state';

/** The car's reason for refusing, or nothing when it obeys. */
type Refusal = string | void;

/** Throws a ZodError for a body that the service would not pass on. */
export type Command = (car: Car, body: unknown) => Refusal;

type Guard = (car: Car) => Refusal;

export const command =
  <Shape extends z.ZodRawShape>(
    shape: Shape,
    act: (car: Car, body: z.infer<z.ZodObject<Shape>>) => Refusal,
    ...guards: Guard[]
  ): Command =>
  (car, body) => {
    const parsed = z.object(shape).parse(body);
    return guards.map(guard => guard(car)).find(Boolean) ?? act(car, parsed);
  };

export const needs =
  (feature: Feature): Guard =>
  car =>
    has(car, feature) ? undefined : 'not_supported';

export const inPark: Guard = ({ state }) =>
  state.gear === 'P' ? undefined : 'not_in_park';

export function apply({ state }: Car, changes: Partial<CarState>) {
  Object.assign(state, changes);
}

/** Applies the changes, or refuses if there is nothing to change. */
export function change(
  car: Car,
  changes: Partial<CarState>,
  alreadySo = 'already_set',
): Refusal {
  const before: Record<string, unknown> = car.state;
  return Object.entries(changes).every(([key, value]) => before[key] === value)
    ? alreadySo
    : apply(car, changes);
}

export const on = z.boolean();
export const minuteOfDay = z.int().min(0).max(1439);
export const coordinates = {
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
};
