import type { Job } from '../types/common';

export class Cancelled extends Error {}

/** For work that nobody watches or cancels. */
export const unattended: Job = { step: async () => undefined };

/** One stage of a job, which fills its progress between `from` and `to`. */
export const partOf = (job: Job, from: number, to: number): Job => ({
  step: done => job.step(from + done * (to - from)),
});
