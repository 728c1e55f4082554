import { BinaryReader, BinaryWriter, WireType } from '@bufbuild/protobuf/wire';

const readerOf = (bytes: Uint8Array) => new BinaryReader(bytes, String);

/** A received protobuf message. A field that is absent reads as zero or empty. */
export class Received {
  private readonly fields = new Map<number, Uint8Array>();

  constructor(bytes: Uint8Array) {
    for (const reader = readerOf(bytes); reader.pos < reader.len;) {
      const [field, type] = reader.tag();
      this.fields.set(field, reader.skip(type));
    }
  }

  private at(field: number) {
    const raw = this.fields.get(field);
    return raw && readerOf(raw);
  }

  /** The numbers of the fields present, rising. */
  present = () => [...this.fields.keys()].sort((a, b) => a - b);
  has = (field: number) => this.fields.has(field);
  whole = (field: number) => Number(this.at(field)?.uint64() ?? 0);
  flag = (field: number) => this.whole(field) !== 0;
  signed = (field: number) => this.at(field)?.sint32() ?? 0;
  fixed = (field: number) => this.at(field)?.fixed32() ?? 0;
  double = (field: number) => this.at(field)?.double() ?? 0;
  float = (field: number) =>
    Number((this.at(field)?.float() ?? 0).toPrecision(7));
  bytes = (field: number) => Buffer.from(this.at(field)?.bytes() ?? []);
  text = (field: number) => this.bytes(field).toString();
  inner = (field: number) => new Received(this.bytes(field));
}

const start = (field: number, type: WireType) =>
  new BinaryWriter(text => Buffer.from(text)).tag(field, type);

/** Each gives one encoded field. A message is its fields joined. */
export const put = {
  whole: (field: number, value: number) =>
    start(field, WireType.Varint).uint32(value).finish(),
  fixed: (field: number, value: number) =>
    start(field, WireType.Bit32).fixed32(value).finish(),
  bytes: (field: number, ...parts: Uint8Array[]) =>
    start(field, WireType.LengthDelimited).bytes(Buffer.concat(parts)).finish(),
};
