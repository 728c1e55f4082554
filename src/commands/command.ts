import type { FontAwesome6SolidIconName } from '@react-native-vector-icons/fontawesome6/static';
import type { CommandRequest } from '../types/carApi';
import type { CommandRoute } from '../types/commandLog';
import type { Position } from '../types/common';
import type { Reading, Schedule } from '../types/reading';
import type { Quantity } from '../utils/units';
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
  /** The owner API spells two commands differently from the documented ones. */
  ownerApi: boolean;
  now: number;
  locale: string;
}

/** All that the screen, the checks and the log know of one command. */
export interface Command<P = Params, V = Values> {
  /** Names the command in the log, and its wording. */
  id: CommandId;
  icon: FontAwesome6SolidIconName;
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
  /** If so, the car's position is read afresh, and nothing is sent without one. */
  needsPosition?(values: V, route: CommandRoute): boolean;
  request(values: V, context: RequestContext): CommandRequest;
}

/** One of the car's lists of schedules, with the commands that change it. */
export interface ScheduleList {
  list: 'charge' | 'precondition';
  save: Command;
  remove: Command;
  valuesOf(schedule: Schedule): Values;
}

/** Buttons side by side, one control, or a list. */
export type Row = Command[] | Command | ScheduleList;

export interface Group {
  id: Worded<'groups'>;
  icon: FontAwesome6SolidIconName;
  /** What the group's header says of the car. */
  headline?: {
    wording: Worded<'headlines'>;
    quantity: Quantity;
    value(reading: Reading): number | undefined;
  };
  rows: Row[];
}

/** Types a command's functions by its parameters, which the path checks first. */
export const command = <const P extends Params>(
  description: Command<P, ValuesOf<P>>,
) => description as Command;

export const call = (
  name: string,
  body: CommandRequest['body'] = {},
): CommandRequest => ({ name, body });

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
