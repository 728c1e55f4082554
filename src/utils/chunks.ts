/** Consecutive copies of `chunkSize` items. The last chunk may be shorter. */
export const splitArray = <Item>(items: Item[], chunkSize: number): Item[][] =>
  listChunkOffsets(items.length, chunkSize).map(offset =>
    items.slice(offset, offset + chunkSize),
  );

/** Consecutive views of `chunkSize` bytes, without copying. The last chunk may be shorter. */
export const splitBytes = (
  bytes: Uint8Array,
  chunkSize: number,
): Uint8Array[] =>
  listChunkOffsets(bytes.length, chunkSize).map(offset =>
    bytes.subarray(offset, offset + chunkSize),
  );

function listChunkOffsets(totalLength: number, chunkSize: number): number[] {
  const chunkCount = Math.ceil(totalLength / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) => index * chunkSize);
}
