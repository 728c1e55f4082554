import { inputFile } from '../../dev/device/memoryFiles';
import { writeTeslaFi } from '../../dev/loggers/csv';
import { simulateDay } from '../../dev/loggers/simulatedDay';
import { MINUTE } from '../../src/utils/clock';
import { unattended } from '../../src/utils/job';
import { aRecording } from '../support/builders';
import { everyTable } from '../support/everyTable';
import { importFiles, prepareImport, ZONE } from '../support/importFiles';
import { aWorld, S } from '../support/world';

/** A drive, a charge and a drive. */
const day = simulateDay();
const dayFile = writeTeslaFi(day, S, ZONE);
const driveStartedAt = day.find(sample => sample.gear === 'D').t;

async function createBackup(world) {
  await world.services.backups.backUp('', unattended);
  return inputFile('picked', world.owner.shared.at(-1).bytes);
}

const restoreBackup = (world, file, job = unattended) =>
  world.services.backups.restore(file, '', job);

/** Its seed gives the same recordings other ids. */
const createSecondWorld = () => aWorld({ seed: 2 });

const listRecordings = world => world.services.database.recordings.list();

describe('a restore', () => {
  async function importWithNote(world, note) {
    const { database, recordings } = await importFiles(dayFile, { world });
    await database.recordings.setNote(recordings[0].id, note);
    return world;
  }

  test.each([
    ['fills a missing note', null, 'From the backup'],
    ['keeps an existing note', 'On this phone', 'On this phone'],
  ])('%s of a stored recording', async (_, storedNote, expectedNote) => {
    const backup = await createBackup(
      await importWithNote(await aWorld(), 'From the backup'),
    );
    const world = await importWithNote(await createSecondWorld(), storedNote);
    await restoreBackup(world, backup);
    expect((await listRecordings(world)).at(-1).note).toBe(expectedNote);
  });

  test('adds a recording that overlaps another one of the same backup', async () => {
    const { world, database, recordings } = await importFiles(dayFile);
    const { endedAt } = recordings[0];
    await database.recordings.save(
      aRecording({
        id: 'next',
        vin: S,
        startedAt: endedAt - 1,
        endedAt: endedAt + MINUTE,
        stats: {},
      }),
    );
    const backup = await createBackup(world);
    await database.erase.recording('next');
    expect(await restoreBackup(world, backup)).toEqual({ added: 1, known: 3 });
  });
});

test('a backup omits a recording that is deleted while it runs', async () => {
  const { database, recordings } = await importFiles(dayFile);
  const dumpedIds = [];
  await database.transfer.dump(async ([table, row]) => {
    if (table === 'recordings') {
      dumpedIds.push(row.id);
      await database.erase.recording(recordings[2].id);
    }
  });
  expect(dumpedIds).toEqual([recordings[0].id, recordings[1].id]);
});

test('a stored recording without samples does not block the import of a drive', async () => {
  const world = await aWorld();
  const startedAt = driveStartedAt + MINUTE;
  await world.services.database.recordings.save(
    aRecording({ vin: S, startedAt, endedAt: startedAt, sampleCount: 0 }),
  );
  expect((await importFiles(dayFile, { world })).totals.newCount).toBe(3);
});

describe('a charge imported from a file that cuts it', () => {
  const cutIndex =
    day.findIndex(sample => sample.chargingState === 'Charging') + 5;
  const firstFile = writeTeslaFi(day.slice(0, cutIndex), S, ZONE);
  const secondFile = writeTeslaFi(day.slice(cutIndex), S, ZONE);
  const listStats = ({ recordings }) => recordings.map(({ stats }) => stats);

  test.each([
    ['end', firstFile],
    ['start', secondFile],
  ])('gets its missing %s from a later import', async (_, partialFile) => {
    const { world } = await importFiles(partialFile);
    expect(listStats(await importFiles(dayFile, { world }))).toEqual(
      listStats(await importFiles(dayFile)),
    );
  });

  test('keeps its note and entered total when it is completed', async () => {
    const { world, database, recordings } = await importFiles(firstFile);
    const recordingId = recordings[1].id;
    await database.recordings.setNote(recordingId, 'Hotel');
    await database.chargeTotals.save(recordingId, 12.5);
    const [, charge] = (await importFiles(dayFile, { world })).recordings;
    expect(charge.note).toBe('Hotel');
    expect((await everyTable(database)).chargeTotals).toEqual([
      { recordingId: charge.id, amount: 12.5 },
    ]);
  });

  test('stays as it is once both parts are stored', async () => {
    const { world } = await importFiles(firstFile);
    await importFiles(secondFile, { world });
    expect((await importFiles(dayFile, { world })).totals.newCount).toBe(0);
  });
});

describe('concurrent operations', () => {
  let backup;
  beforeAll(async () => {
    backup = await createBackup((await importFiles(dayFile)).world);
  });

  /** Returns a job that starts `operation` at its first step past `progress`, and lets it run. */
  function createInterleavedJob(progress, operation) {
    const job = {
      operationResult: undefined,
      async step(currentProgress) {
        if (currentProgress >= progress) {
          job.operationResult ??= operation();
          await new Promise(setImmediate);
        }
      },
    };
    return job;
  }

  test('a restore during an import stores each recording once', async () => {
    const world = await createSecondWorld();
    const { save } = await prepareImport(world, dayFile);
    const job = createInterleavedJob(0.9, () => restoreBackup(world, backup));
    await save(job);
    await job.operationResult;
    expect(await listRecordings(world)).toHaveLength(3);
  });

  test('deleting all recordings during a restore leaves none', async () => {
    const world = await aWorld();
    const job = createInterleavedJob(0, world.services.deleteAllRecordings);
    await restoreBackup(world, backup, job);
    await job.operationResult;
    expect(await listRecordings(world)).toEqual([]);
  });

  test('deleting all recordings drops the staged positions of an open import', async () => {
    const world = await aWorld();
    await prepareImport(world, dayFile);
    await world.services.deleteAllRecordings();
    expect(
      await world.services.database.sql.query(
        "SELECT name FROM sqlite_master WHERE name = 'importStage'",
      ),
    ).toEqual([]);
  });
});
