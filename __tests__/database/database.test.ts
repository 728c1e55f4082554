import initSqlJs from 'sql.js';
import { sqlJsDriver } from '../../dev/device/sqlJsDriver';
import { openDatabase } from '../../src/database';
import {
  NewerDatabaseError,
  SCHEMA_VERSION,
} from '../../src/database/migrations';
import { TABLES } from '../../src/database/tables';
import { aReading, aRecording, aVehicle, VIN } from '../support/builders';
import { emptyDatabase, oldestDriver, samplesOf } from '../support/database';

const newFile = async () => new (await initSqlJs()).Database();

test('a database is new only once, and keeps its rows', async () => {
  const driver = oldestDriver();
  const first = await openDatabase(driver);
  const car = aVehicle({ displayName: "Blåbær'); DROP TABLE vehicles;--" });
  await first.vehicles.save([car]);
  const second = await openDatabase(driver);
  expect([first.isNew, second.isNew]).toEqual([true, false]);
  expect(await second.vehicles.all()).toEqual([car]);
});

test("a newer release's database is refused untouched", async () => {
  const file = await newFile();
  file.run(
    `CREATE TABLE later (x); PRAGMA user_version = ${SCHEMA_VERSION + 1}`,
  );
  const before = file.export();
  await expect(openDatabase(sqlJsDriver(file))).rejects.toThrow(
    NewerDatabaseError,
  );
  expect(file.export()).toEqual(before);
});

test('the list that deletion and backups follow names every table and column', async () => {
  const { sql } = await emptyDatabase();
  const tables = Object.values(TABLES).flat();
  const names = rows => rows.map(row => row.name).sort();
  expect(
    names(
      await sql.query("SELECT name FROM sqlite_master WHERE type = 'table'"),
    ),
  ).toEqual(names(tables));
  for (const table of tables) {
    expect(names(await sql.query(`PRAGMA table_info(${table.name})`))).toEqual(
      [...table.columns].sort(),
    );
  }
});

test("two snapshots are kept, and the day's fullest battery reading", async () => {
  const database = await emptyDatabase();
  for (const [takenAt, level] of [
    [5, 60],
    [6, 80],
    [1, 70],
  ]) {
    const reading = aReading({ battery: { level, ratedRangeKm: level * 5 } });
    await database.snapshots.save({ vin: VIN, takenAt, raw: '{}', reading });
  }
  const kept = await database.snapshots.latest(VIN);
  expect(kept.map(snapshot => snapshot.takenAt)).toEqual([1, 6]);
  expect(await database.batteryReadings.of(VIN)).toMatchObject([{ soc: 80 }]);
});

test('a recording belongs to the day of its own time zone', async () => {
  const { recordings } = await emptyDatabase();
  const startedAt = Date.parse('2026-08-01T00:30:00+02:00');
  await recordings.save(aRecording({ startedAt }));
  const within = (from, to) => recordings.list({ days: { from, to } });
  expect(await within('2026-08-01', '2026-08-31')).toHaveLength(1);
  expect(await within('2026-07-01', '2026-07-31')).toHaveLength(0);
});

test('pages skip nothing when recordings start together', async () => {
  const { recordings } = await emptyDatabase();
  for (const id of ['a', 'b', 'c']) {
    await recordings.save(aRecording({ id }));
  }
  const first = await recordings.list({ limit: 2 });
  const second = await recordings.list({ limit: 2, after: first[1] });
  expect([...first, ...second].map(row => row.id)).toEqual(['c', 'b', 'a']);
});

test('saving a recording again keeps its note', async () => {
  const { recordings } = await emptyDatabase();
  const recording = aRecording();
  await recordings.save(recording);
  await recordings.setNote(recording.id, 'Ferry');
  await recordings.save({ ...recording, sampleCount: 3 });
  expect(await recordings.get(recording.id)).toMatchObject({
    note: 'Ferry',
    sampleCount: 3,
  });
});

test("erasing a car leaves no trace of it in the file, and spares the other's", async () => {
  const file = await newFile();
  const database = await openDatabase(sqlJsDriver(file));
  for (const vin of ['GONE', 'KEPT']) {
    await database.vehicles.save([aVehicle({ vin })]);
    await database.recordings.save(aRecording({ id: `${vin}-drive`, vin }), {
      samples: [{ t: 1 }],
    });
  }
  await database.erase.car('GONE');
  expect(await samplesOf(database, 'KEPT-drive')).toEqual([{ t: 1 }]);
  expect(Buffer.from(file.export()).includes('GONE')).toBe(false);
});
