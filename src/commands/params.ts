import { z } from 'zod';
import type { en } from '../locales/en';
import type { Reading } from '../types/reading';
import { clamp } from '../utils/numbers';
import type { Quantity } from '../utils/units';

/** The names that one part of the controls' wording has text for. */
export type Worded<Part extends keyof typeof en.controls> =
  keyof (typeof en.controls)[Part];

export type ParamName = Worded<'params'>;
export type Option = Worded<'options'>;
export type Value = boolean | number | string | number[];
export type Values = Partial<Record<ParamName, Value>>;

interface Limits {
  min: number;
  max: number;
}

/** A metric number. One outside the limits is clamped, not refused. */
export interface RangeParam {
  kind: 'range';
  quantity?: Quantity;
  limits(reading: Reading | undefined): Limits;
  /** Where the slider's track starts, if below the lowest value. */
  trackFrom?: number;
}

export interface ChoiceParam<Options extends Option = Option> {
  kind: 'choice';
  options: readonly Options[];
  /** For options that stand for temperatures, which are then their labels. */
  temperaturesC?: Partial<Record<Option, number>>;
  /** An option that this car does not have. */
  lacking?(reading: Reading): Option | false;
}

export type Param = (
  | RangeParam
  | ChoiceParam
  | { kind: 'flag' }
  /** Minutes after the car's local midnight. */
  | { kind: 'time' }
  /** Days of the week. 0 is Sunday. */
  | { kind: 'days' }
  | { kind: 'text'; maxLength: number }
  /** Four digits. Secret: it goes to the car and nowhere else. */
  | { kind: 'pin' }
  /** Names one of the car's schedules. Never asked for or shown. */
  | { kind: 'id' }
) & {
  /** What a form starts from when the car reports nothing. */
  initial?: Value;
  /** Whether it is needed, given the other values. */
  when?(values: Values): unknown;
};

export type Params = Partial<Record<ParamName, Param>>;

interface KindValues {
  flag: boolean;
  range: number;
  choice: Option;
  time: number;
  days: number[];
  text: string;
  pin: string;
  id: string | undefined;
}

type ValueOf<P extends Param> =
  | (P extends ChoiceParam<infer Options> ? Options : KindValues[P['kind']])
  | (P extends { when: unknown } ? undefined : never);

export type ValuesOf<P extends Params> = {
  [Name in keyof P]: P[Name] extends Param ? ValueOf<P[Name]> : never;
};

export const PIN_LENGTH = 4;
const LAST_MINUTE = 24 * 60 - 1;

export const flag = { kind: 'flag' } as const;
export const pin = { kind: 'pin' } as const;

export const choice = <Options extends Option>(
  options: readonly Options[],
): ChoiceParam<Options> => ({ kind: 'choice', options });

export const time = (initialHour: number) =>
  ({ kind: 'time', initial: initialHour * 60 }) as const;

export const whenOn = (values: Values) => values.on;

/** Every parameter, in the order declared. */
export const listParams = (params: Params = {}) =>
  Object.entries(params) as [ParamName, Param][];

const neededParams = (params: Params | undefined, values: Values) =>
  listParams(params).filter(([, param]) => !param.when || param.when(values));

/** What a form must ask for besides `given`, with its fields at `values`. */
export const missingParams = (
  params: Params | undefined,
  given: Values,
  values = given,
) =>
  neededParams(params, values).filter(
    ([name, { kind }]) => kind !== 'id' && !(name in given),
  );

export const withInitials = (
  params: Params | undefined,
  values: Values,
): Values =>
  Object.fromEntries(
    listParams(params).map(([name, { initial }]) => [
      name,
      values[name] ?? initial,
    ]),
  );

const problem = (name: Worded<'problems'>) => ({ error: name });

function ruleOf(param: Param, reading: Reading | undefined) {
  switch (param.kind) {
    case 'flag':
      return z.boolean();
    case 'range': {
      const { min, max } = param.limits(reading);
      return z.number().overwrite(value => clamp(value, min, max));
    }
    case 'choice':
      return z.enum(param.options);
    case 'time':
      return z.int().min(0).max(LAST_MINUTE);
    case 'days':
      return z.array(z.int().min(0).max(6)).min(1, problem('noDay'));
    case 'text':
      return z
        .string(problem('empty'))
        .trim()
        .min(1, problem('empty'))
        .max(param.maxLength, problem('tooLong'));
    case 'pin':
      return z.string(problem('pin')).length(PIN_LENGTH).regex(/^\d+$/);
    case 'id':
      return z.string().regex(/^\d+$/).optional();
  }
}

/**
 * The rules for these values, for forms and the command path alike. Parsing
 * clamps numbers and drops what is not needed. A message names a `problem`.
 */
export const schemaOf = (
  params: Params | undefined,
  values: Values,
  reading?: Reading,
): z.ZodType<Values, Values> =>
  z.object(
    Object.fromEntries(
      neededParams(params, values).map(([name, param]) => [
        name,
        ruleOf(param, reading),
      ]),
    ),
  );

export const withoutSecrets = (
  params: Params | undefined,
  values: Values,
): Values =>
  Object.fromEntries(
    listParams(params)
      .filter(([name, { kind }]) => kind !== 'pin' && name in values)
      .map(([name]) => [name, values[name]]),
  );
