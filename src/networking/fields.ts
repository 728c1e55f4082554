import { isInteger, parse } from 'lossless-json';
import { z } from 'zod';
import { toMetric } from '../utils/units';

const TEXT = z
  .string()
  .trim()
  .refine(text => text !== '' && text !== '<invalid>');

// Adding 0 turns the stream's `-0` into 0.
const NUMBER = z
  .union([z.number(), TEXT.pipe(z.coerce.number())])
  .transform(value => value + 0);

const lenient = <T>(schema: z.ZodType<T>) => {
  const forgiving = schema.optional().catch(undefined);
  return (value: unknown) => forgiving.parse(value ?? undefined);
};

const toText = lenient(TEXT);
const toNumber = lenient(NUMBER);
const toFlag = lenient(z.union([z.boolean(), NUMBER.transform(Boolean)]));
const toLevel = lenient(z.union([NUMBER, z.boolean().transform(Number)]));
const toId = lenient(z.union([TEXT, z.number().transform(String)]));
const toList = lenient(z.array(z.unknown()));
const toRecord = lenient(z.looseObject({}));

/**
 * One object of a reply. A field that is absent, empty or of another type
 * reads as undefined, so that one odd field never loses the rest.
 */
export interface Fields {
  exists: boolean;
  text(name: string): string | undefined;
  number(name: string): number | undefined;
  /** A distance or a speed, which always come in miles, made metric. */
  km(name: string): number | undefined;
  /** Also from a number, where 0 is off or shut. */
  flag(name: string): boolean | undefined;
  /** Also from a boolean, as old firmware sends it. */
  level(name: string): number | undefined;
  id(name: string): string | undefined;
  /** Looks the text up among lower-case keys. */
  choice<const T>(name: string, meanings: Record<string, T>): T | undefined;
  group(name: string): Fields;
  list(name: string): Fields[] | undefined;
}

export function fieldsOf(value: unknown): Fields {
  const record = toRecord(value);
  const text = (name: string) => toText(record?.[name]);
  const number = (name: string) => toNumber(record?.[name]);
  return {
    exists: record !== undefined,
    text,
    number,
    km(name) {
      const miles = number(name);
      return miles && toMetric(miles, 'mi');
    },
    flag: name => toFlag(record?.[name]),
    level: name => toLevel(record?.[name]),
    id: name => toId(record?.[name]),
    choice: (name, meanings) => meanings[text(name)?.toLowerCase() ?? ''],
    group: name => fieldsOf(record?.[name]),
    list: name => toList(record?.[name])?.map(fieldsOf),
  };
}

/** An id above 2^53 stays text, which keeps its digits. */
const parseNumber = (digits: string) =>
  isInteger(digits) && !Number.isSafeInteger(Number(digits))
    ? digits
    : Number(digits);

/** Text that is not a JSON object has no fields. */
export function parseFields(text: string): Fields {
  try {
    return fieldsOf(
      parse(text, null, {
        parseNumber,
        onDuplicateKey: ({ newValue }) => newValue,
      }),
    );
  } catch {
    return fieldsOf(undefined);
  }
}

/** Leaves out what is missing, so that spreading the result erases nothing. */
export const present = <T extends object>(values: T): Partial<T> =>
  Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== undefined),
  ) as Partial<T>;
