/** A value that the car, or a figure, may lack. Missing is never 0. */
export type Maybe<T> = T | null | undefined;

/** Ends a timer or a subscription. Calling it again does nothing. */
export type Cancel = () => void;

export interface Position {
  lat: number;
  lon: number;
}

/** Every time in the app is in epoch milliseconds and comes from here. */
export interface Clock {
  now(): number;
  after(ms: number, run: () => void): Cancel;
}

/** Handed to work that runs in pieces, such as an export or an import. */
export interface Job {
  /**
   * Await between pieces. It reports the share done (0 to 1), lets the screen
   * draw, and throws `Cancelled` once the owner has cancelled.
   */
  step(done: number): Promise<void>;
}
