import { v5 as uuid } from 'uuid';
import { summarize } from '../../src/analysis/summary';
import type { Database } from '../../src/database';
import { batteryReadingsTable } from '../../src/database/batteryReadings';
import { recordings } from '../../src/database/recordings';
import { vehiclesTable } from '../../src/database/vehicles';
import { unattended } from '../../src/utils/job';
import { vehicleFromVin } from '../../src/utils/vin';
import { createRandom } from '../car/random';
import type { Span } from './habits';
import { liveThrough, type Life } from './life';

/** The same name always gives the same id. */
export const madeUpId = (...name: (string | number)[]) =>
  uuid(name.join('/'), uuid.URL);

/** Stores a car's generated history atomically. Returns false if it is already stored. */
export async function loadHistory(
  database: Database,
  life: Life,
  { seed = 1, ...span }: Span & { seed?: number },
  job = unattended,
) {
  const { vin, name, streamId } = life.profile;
  if (await database.recordings.get(madeUpId(vin, 0))) {
    return false;
  }
  const writes = [
    vehiclesTable.add({ ...vehicleFromVin(vin), displayName: name }),
  ];
  const gathered = recordings({
    ...database.sql,
    async write(more) {
      writes.push(...more);
    },
  });

  const random = createRandom(seed + Number(streamId));
  let count = 0;
  let days = 0;
  for (const { reading, episodes } of liveThrough(life, span, random)) {
    writes.push(batteryReadingsTable.add(reading));
    for (const { samples, ...episode } of episodes) {
      const { overview, ...derived } = summarize(episode.kind, samples);
      const recording = {
        ...episode,
        ...derived,
        id: madeUpId(vin, count++),
        vin,
        zone: span.zone,
        startedAt: Number(samples[0]?.t),
        endedAt: Number(samples.at(-1)?.t),
        sampleCount: samples.length,
      };
      await gathered.save(recording, { samples, overview });
    }
    await job.step(++days / span.days);
  }
  await database.sql.write(writes);
  return true;
}
