const MODULUS = 2 ** 31 - 1;

/** Repeatable chance for made-up data, from Park and Miller's generator. */
export function createRandom(seed: number) {
  // The sine keeps neighbouring seeds from giving related numbers.
  let state = 1 + Math.floor(Math.abs(Math.sin(seed + 1)) * (MODULUS - 2));
  const next = () => (state = (state * 48271) % MODULUS) / MODULUS;
  return {
    between: (low: number, high: number) => low + next() * (high - low),
    chance: (share: number) => next() < share,
    /** Bell-shaped around zero, with this standard deviation. */
    noise: (spread: number) => (next() + next() + next() - 1.5) * 2 * spread,
    bytes: (length: number) => Uint8Array.from({ length }, () => next() * 256),
  };
}

export type Random = ReturnType<typeof createRandom>;
