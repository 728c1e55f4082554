/** Half of the 50 ms for which work may block the JavaScript thread. */
const TIME_SLICE_MS = 25;

/** Returns a function to await between units of work. It calls `yieldToUi` once per time slice. */
export function createTimeSlicer(yieldToUi: () => Promise<void>) {
  let sliceStartedAt = Date.now();
  return async function yieldIfDue(): Promise<void> {
    // The absolute value covers a system clock that was set back.
    if (Math.abs(Date.now() - sliceStartedAt) >= TIME_SLICE_MS) {
      await yieldToUi();
      sliceStartedAt = Date.now();
    }
  };
}
