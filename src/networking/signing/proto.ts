import { BinaryReader, BinaryWriter, WireType } from '@bufbuild/protobuf/wire';
import { isBytes } from '@noble/hashes/utils.js';
import { strFromU8, strToU8 } from 'fflate';

/**
 * A protobuf message, by field number. Numbers and booleans are varints, and
 * objects are inner messages. Zero, false and empty text are left out.
 */
export type Message = Record<number, unknown>;

const WIRE_TYPES = {
  uint32: WireType.Varint,
  sint32: WireType.Varint,
  fixed32: WireType.Bit32,
  float: WireType.Bit32,
  double: WireType.Bit64,
};

type NumberKind = keyof typeof WIRE_TYPES;

/** A number that is written even when zero, as a member of a oneof must be. */
export const always =
  (kind: NumberKind, value: unknown) => (writer: BinaryWriter, field: number) =>
    writer.tag(field, WIRE_TYPES[kind])[kind](Number(value));

const unlessZero = (kind: NumberKind) => (value: unknown) =>
  value && always(kind, value);

export const fixed32 = unlessZero('fixed32');
export const float = unlessZero('float');
export const double = unlessZero('double');

function contentOf(value: NonNullable<unknown>): Uint8Array {
  if (typeof value === 'string') {
    return strToU8(value);
  }
  return isBytes(value) ? value : encode(value);
}

export function encode(message: Message): Uint8Array {
  const writer = new BinaryWriter(strToU8);
  for (const [key, value] of Object.entries(message)) {
    const field = Number(key);
    if (!value) {
      continue;
    } else if (typeof value === 'function') {
      value(writer, field);
    } else if (typeof value === 'number' || value === true) {
      writer.tag(field, WireType.Varint).uint64(Number(value));
    } else {
      writer.tag(field, WireType.LengthDelimited).bytes(contentOf(value));
    }
  }
  return writer.finish();
}

/** A received message. An absent field reads as zero or empty. */
export interface Fields {
  has(field: number): boolean;
  number(field: number): number;
  bytes(field: number): Uint8Array;
  message(field: number): Fields;
}

function readValue(reader: BinaryReader, type: WireType) {
  switch (type) {
    case WireType.Varint:
      return reader.uint32();
    case WireType.Bit32:
      return reader.fixed32();
    case WireType.LengthDelimited:
      return reader.bytes();
    default:
      return reader.skip(type);
  }
}

/** Throws on bytes that are no message. */
export function decode(encoded: Uint8Array): Fields {
  const reader = new BinaryReader(encoded, text => strFromU8(text));
  const values = new Map<number, number | Uint8Array>();
  while (reader.pos < reader.len) {
    const [field, type] = reader.tag();
    values.set(field, readValue(reader, type));
  }
  function bytes(field: number) {
    const value = values.get(field);
    return typeof value === 'object' ? value : new Uint8Array();
  }
  return {
    bytes,
    has: field => values.has(field),
    message: field => decode(bytes(field)),
    number(field) {
      const value = values.get(field);
      return typeof value === 'number' ? value : 0;
    },
  };
}

/** Wraps a reader of received messages so that it passes over damaged ones. */
export const ifIntact =
  <T>(read: (message: Fields) => T | undefined) =>
  (encoded: Uint8Array): T | undefined => {
    try {
      return read(decode(encoded));
    } catch {
      return undefined;
    }
  };
