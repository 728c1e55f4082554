import type { Cancel, Clock } from '../../src/types/common';
import { SECOND } from '../../src/utils/clock';
import { createEmitter } from '../../src/utils/emitter';
import { gaugeGroups } from './data/gaugeGroups';
import type { Feed } from './feed';
import type { Gauges } from './gauges';

const STALE_AFTER = 120 * SECOND;

const holdsData = (row: Gauges) =>
  Object.entries(row).some(
    ([column, cell]) => cell !== null && !['t_ms', 'state'].includes(column),
  );

/**
 * Returns the clock time at which each row is due. A row with data is served for
 * at least `minDurationMs`, which delays every later row but changes no `t_ms`.
 */
export function scheduleRows(rows: Gauges[], minDurationMs = 0): number[] {
  let latestRowTime = rows[0]?.t_ms ?? 0;
  let dueTime = latestRowTime;
  let minStepMs = 0;
  return rows.map(row => {
    dueTime += Math.max(row.t_ms - latestRowTime, minStepMs);
    latestRowTime = Math.max(latestRowTime, row.t_ms);
    minStepMs = holdsData(row) ? minDurationMs : 0;
    return dueTime;
  });
}

/** Plays a log in file order, each row when the clock reaches its entry in `dueTimes`. */
export function createLogFeed(
  rows: Gauges[],
  clock: Clock,
  dueTimes = scheduleRows(rows),
): Feed {
  const reads = createEmitter();
  let current = 0;
  let served = -1;

  /** Negative until the row is due. */
  const getAgeMs = (index: number) =>
    clock.now() - (dueTimes[index] ?? Infinity);
  const isDue = (index: number) => getAgeMs(index) >= 0;

  /** A row that is empty or steps back in time waits until the data before it has been read. */
  function isAdvanceBlocked() {
    const [row, next] = rows.slice(current, current + 2);
    if (!row || !next || served === current || !holdsData(row)) {
      return false;
    }
    return next.t_ms <= row.t_ms || !holdsData(next);
  }

  function freshRow() {
    while (isDue(current + 1) && !isAdvanceBlocked()) {
      current++;
    }
    const row = rows[current];
    if (row && getAgeMs(current) > STALE_AFTER) {
      served = current;
      return undefined;
    }
    return isDue(current) ? row : undefined;
  }

  return {
    lingers: true,
    presence() {
      const row = freshRow();
      if (row && holdsData(row)) {
        return 'online';
      }
      return row?.state ?? 'offline';
    },
    read() {
      // A row reaches the stream before any poll can take its place.
      reads.emit();
      const row = freshRow();
      served = current;
      return row && holdsData(row) ? gaugeGroups(row) : null;
    },
    watch(report) {
      let next = freshRow() || !isDue(current) ? current : current + 1;
      let cancelTimer: Cancel | undefined;
      const reportDue = () => {
        cancelTimer?.();
        let row = rows[next];
        for (; row && isDue(next); row = rows[++next]) {
          if (holdsData(row)) {
            report(row);
          }
        }
        cancelTimer = row && clock.after(-getAgeMs(next), reportDue);
      };
      const stopListening = reads.listen(reportDue);
      reportDue();
      return () => {
        stopListening();
        cancelTimer?.();
      };
    },
  };
}
