export const POLL_SECONDS = { min: 5, max: 60, usual: 10 };
