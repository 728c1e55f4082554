import type { Job } from '../types/common';

export class Cancelled extends Error {}

/** For work that nobody watches or cancels. */
export const unattended: Job = { step: async () => undefined };
