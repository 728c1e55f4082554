import type { LiveSource, RecordingKind } from '../../src/types/recording';
import { DAY, MINUTE, SECOND } from '../../src/utils/clock';
import { POLL_SECONDS } from '../../src/utils/polling';
import { parseLog, type LogRow } from '../car/log';
import { scheduleRows } from '../car/logFeed';
import { CARS } from '../car/profiles';
import { createWorld } from '../world';

interface PlayOptions {
  kind: RecordingKind;
  source: LiveSource;
  /** Rows count from 1, without the header. */
  from: number;
}

/** The client reads a timestamp of 0 as missing, so a log that counts from 0 is played a day later. */
const offsetZeroStart = (rows: LogRow[]): LogRow[] =>
  rows[0]?.t_ms === 0
    ? rows.map(row => ({ ...row, t_ms: row.t_ms + DAY }))
    : rows;

/** Records a log through the real client, recorder and database, on a fake clock. */
export async function playLog(
  csv: string,
  { kind, source, from }: PlayOptions,
) {
  const all = offsetZeroStart(parseLog(csv));
  const rows = all.slice(from - 1);
  if (!rows[0]) {
    throw new Error(`There is no row ${from}: the log has ${all.length}.`);
  }
  const { vin } = CARS.s;
  const world = await createWorld({ start: rows[0].t_ms, zone: 'UTC' });
  const { clock, services } = world;
  const { recorder, settings, database } = services;
  // Charges are always polled. Each row must last until the next poll reads it.
  const isPolled = source === 'poll' || kind === 'charge';
  const dueTimes = scheduleRows(rows, isPolled ? POLL_SECONDS.min * SECOND : 0);
  world.control.playLog(vin, rows, dueTimes);
  await world.signIn();
  await settings
    .getState()
    .changeCar(vin, { source, pollSeconds: POLL_SECONDS.min });
  await recorder.getState().start(vin, kind);

  // The minute after the last row gives the slowest poll time to fetch it.
  const end = (dueTimes.at(-1) ?? 0) + MINUTE;
  while (recorder.getState().live[vin] && clock.now() < end) {
    await clock.advance(Math.min(MINUTE, end - clock.now()));
  }
  await recorder.getState().stop(vin);

  const [recording] = await database.recordings.list();
  if (!recording) {
    throw new Error('The recording was not saved.');
  }
  return { world, recording };
}
