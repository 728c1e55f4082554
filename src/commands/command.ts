import type { TFunction } from 'i18next';
import type { CommandRequest } from '../types/carApi';
import type { CommandRoute } from '../types/commandLog';
import type { Position } from '../types/common';
import type { IconName } from '../types/icon';
import type { Reading, Schedule } from '../types/reading';
import type { Format } from '../utils/format';
import type { Params, Values, ValuesOf, Worded } from './params';

export type CommandId = Worded<'commands'>;
export type StateWord = Worded<'states'>;

/** What is known of the car. One that has slept since sign-in has no reading. */
export interface CarFacts {
  reading: Reading | undefined;
  garage: Position | undefined;
}

export interface RequestContext {
  reading: Reading | undefined;
  now: number;
  locale: string;
}

/** All that the screen, the checks and the log know of one command. */
export interface Command<P = Params, V = Values> {
  /** Names the command in the log, and its wording. */
  id: CommandId;
  icon: IconName;
  /** The first one decides the control. A form asks for the others. */
  params?: P;
  /** Whether this car has the function. Left out, every car has. */
  applies?(reading: Reading | undefined): unknown;
  /** The parameters' values as the car reports them. */
  present?(reading: Reading): Partial<V>;
  /** The state of the part that a button moves. Undefined is unknown. */
  state?(reading: Reading): StateWord | undefined;
  /** For one button of a pair, the state that it brings about. */
  leadsTo?: StateWord;
  /** The question to ask first, if any. */
  confirm?(values: V, car: CarFacts): Worded<'confirm'> | false;
  /** A sentence to add to that question. */
  warning?(car: CarFacts): Worded<'warnings'> | false;
  /** Whether `confirm` or `body` depends on state that must be read again first. */
  needsFreshReading?(values: V): boolean;
  /** If so, the car's position is read afresh, and nothing is sent without one. */
  needsPosition?(values: V, route: CommandRoute): boolean;
  /** The carmaker's name for it, by which its route is chosen. */
  name: string;
  /** Its name when `on` is false, if another. */
  offName?: string;
  body?(values: V, context: RequestContext): CommandRequest['body'];
}

/** One of the car's lists of schedules, with the commands that change it. */
export interface ScheduleList {
  list: 'charge' | 'precondition';
  save: Command;
  remove: Command;
  valuesOf(schedule: Schedule): Values;
}

/** A command per seat, laid out like the cabin. */
export interface SeatPlan {
  seats: Command[][];
}

/** An array is buttons side by side. */
export type Row = Command | Command[] | SeatPlan | ScheduleList;

export interface Group {
  id: Worded<'groups'>;
  icon: IconName;
  /** What the header says of the car, or else of what a folded group holds. */
  headline?(
    reading: Reading | undefined,
    t: TFunction,
    format: Format,
  ): string | false;
  rows: Row[];
}

/** Types a command's functions by its parameters, which the path checks first. */
export const command = <const P extends Params>(
  description: Command<P, ValuesOf<P>>,
) => description as Command;

export const requestOf = (
  { name, offName, body }: Command,
  values: Values,
  context: RequestContext,
): CommandRequest => ({
  name: (values.on === false && offName) || name,
  body: body?.(values, context) ?? {},
});

/** Keeps unknown apart from false. */
export function either<const Yes, const No>(
  value: boolean | undefined,
  yes: Yes,
  no: No,
) {
  if (value === undefined) {
    return undefined;
  }
  return value ? yes : no;
}

/**
 * The service takes `lat` and `lon` for the owner's place and wants it near the
 * car. The car's own lets the owner be anywhere; 0/0 does where it is ignored.
 */
export const carPosition = ({ reading }: RequestContext): Position =>
  reading?.drive.position ?? { lat: 0, lon: 0 };
