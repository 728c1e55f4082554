import { inputFile } from '../../dev/device/memoryFiles';
import { summarize } from '../../src/analysis/summary';
import { readBackup } from '../../src/files/backup';
import { HOUR } from '../../src/utils/clock';
import { Cancelled, unattended } from '../../src/utils/job';
import { aRecording } from '../support/builders';
import { samplesOf } from '../support/database';
import { everyTable } from '../support/everyTable';
import { aWorld, S } from '../support/world';

const SAMPLES = 3000;
const GARAGE = { lat: 52.5, lon: 13.4 };

function record({ services }, id, hour) {
  const startedAt = Date.parse('2026-05-01T00:00:00Z') + hour * HOUR;
  const samples = Array.from({ length: SAMPLES }, (_, n) => ({
    t: startedAt + n * 250,
    gear: 'D',
    lat: 52 + ((n * n * 7919) % 100_003) / 1e6,
    lon: 13 + ((n * n * 104_729) % 100_003) / 1e6,
  }));
  const { overview, ...figures } = summarize('drive', samples);
  return services.database.recordings.save(
    aRecording({ id, vin: S, startedAt, note: 'Blåbær ⚡🚗', ...figures }),
    { samples, overview },
  );
}

async function aPhoneWithHistory() {
  const world = await aWorld();
  await world.signIn();
  await world.services.cars.getState().refreshCar(S);
  await world.services.settings
    .getState()
    .changeCar(S, { distanceUnit: 'mi', garage: GARAGE, autoStart: true });
  for (const hour of [1, 2, 3]) {
    await record(world, `drive-${hour}`, hour);
  }
  return world;
}

async function backupOf(world, passphrase = '') {
  await world.services.backups.backUp(passphrase, unattended);
  return Buffer.from(world.owner.shared.at(-1).bytes);
}

const restore = (world, bytes, passphrase = '', job = unattended) =>
  world.services.backups.restore(
    inputFile('picked', new Uint8Array(bytes)),
    passphrase,
    job,
  );

const tablesOf = world => everyTable(world.services.database);
const settingsOf = world => world.services.settings.getState();

let old, open;
beforeAll(async () => {
  old = await aPhoneWithHistory();
  open = await backupOf(old);
});

test('a new phone gets the history, signed out, and a second restore adds nothing', async () => {
  const phone = await aWorld();
  expect(await restore(phone, open)).toEqual({ added: 3, known: 0 });
  const [before, after] = [await tablesOf(old), await tablesOf(phone)];
  expect(after).toEqual({
    ...before,
    settings: expect.anything(),
    vehicles: before.vehicles.map(car => ({ ...car, id: null })),
  });
  expect(await restore(phone, open)).toEqual({ added: 0, known: 3 });
  expect(await tablesOf(phone)).toEqual(after);
});

test("a new phone takes the backup's settings, but arms nothing", async () => {
  const phone = await aWorld();
  await phone.signIn();
  await phone.services.cars.getState().refreshCar(S);
  await restore(phone, open);
  await phone.relaunch();
  const car = settingsOf(phone).cars[S];
  expect(car).toMatchObject({ distanceUnit: 'mi', garage: GARAGE });
  expect(car.autoStart).toBeUndefined();
});

test('a phone in use keeps its settings, its reading and its copy of a drive', async () => {
  const phone = await aWorld({ start: Date.parse('2026-07-01T00:00:00Z') });
  await phone.signIn();
  const reading = await phone.services.cars.getState().refreshCar(S);
  await record(phone, 'the-same-drive', 2);
  expect(await restore(phone, open)).toEqual({ added: 2, known: 1 });
  expect(settingsOf(phone).cars[S]).toMatchObject({
    distanceUnit: 'km',
    garage: GARAGE,
  });
  expect(await phone.services.database.snapshots.latest(S)).toEqual([reading]);
});

test('only its passphrase opens a backup, however its accents are typed', async () => {
  const sealed = await backupOf(old, 'caf\u00e9 au lait');
  const phone = await aWorld();
  const before = await tablesOf(phone);
  await expect(restore(phone, sealed, 'cafe au lait')).rejects.toThrow(
    'passphrase does not open',
  );
  expect(await tablesOf(phone)).toEqual(before);
  expect(await restore(phone, sealed, 'cafe\u0301 au lait')).toMatchObject({
    added: 3,
  });
});

test('a backup holds no token', async () => {
  let text = '';
  const take = async entries => {
    text += JSON.stringify(entries);
  };
  await readBackup(inputFile('picked', open), '', take, unattended);
  expect(text).toContain(S);
  const secrets = [...old.phone.state.keychain.values()].join();
  const tokens = secrets.match(/[\w.-]{20,}/g);
  expect(tokens.length).toBeGreaterThan(1);
  expect(tokens.filter(token => text.includes(token))).toEqual([]);
});

const edited = (from, to) => () =>
  Buffer.from(open.toString('latin1').replace(from, to), 'latin1');
const flipped = () =>
  open.map((byte, at) => (at === open.length - 99 ? 255 - byte : byte));

test.each([
  ['another file', () => Buffer.from('Date,speed\n'), 'not an Odowatt backup'],
  ['an empty file', () => Buffer.alloc(0), 'not an Odowatt backup'],
  ['a newer format', edited('"version":1', '"version":2'), 'newer version'],
  ['newer tables', edited(/"schema":\d+/, '"schema":99'), 'newer version'],
  ['a changed header', edited('"createdAt":1', '"createdAt":2'), 'damaged'],
  ['one changed byte', flipped, 'damaged'],
  ['half a file', () => open.subarray(0, open.length / 2), 'cut short'],
  ['a lost last frame', () => open.subarray(0, -20), 'cut short'],
])('%s is refused and changes nothing', async (_, bytes, message) => {
  const phone = await aWorld();
  const before = await tablesOf(phone);
  await expect(restore(phone, bytes())).rejects.toThrow(message);
  expect(await tablesOf(phone)).toEqual(before);
});

const stoppingAt = share => ({
  async step(done) {
    if (done >= share) {
      throw new Cancelled();
    }
  },
});

test('a restore that is killed halfway leaves whole recordings, and the next completes it', async () => {
  const phone = await aWorld();
  await expect(restore(phone, open, '', stoppingAt(0.75))).rejects.toThrow();
  await phone.relaunch();
  const { recordings, samples } = await tablesOf(phone);
  const ids = recordings.map(row => row.id);
  expect([1, 2]).toContain(ids.length);
  expect(new Set(samples.map(row => row.recordingId))).toEqual(new Set(ids));
  for (const id of ids) {
    expect(await samplesOf(phone.services.database, id)).toHaveLength(SAMPLES);
  }
  await restore(phone, open);
  expect((await tablesOf(phone)).samples).toEqual(
    (await tablesOf(old)).samples,
  );
});

test('a cancelled or unshared backup leaves no file, and does not count', async () => {
  const phone = await aPhoneWithHistory();
  const { backups } = phone.services;
  await expect(
    backups.backUp('a passphrase', stoppingAt(0.01)),
  ).rejects.toThrow(Cancelled);
  phone.owner.shares = false;
  expect(await backups.backUp('', unattended)).toBe(false);
  expect(phone.files.names()).toEqual([]);
  expect(settingsOf(phone).lastBackupAt).toBeNull();
  expect(settingsOf(old).lastBackupAt).toBe(old.clock.now());
});
