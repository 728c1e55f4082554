import { openDatabase } from '../../src/database';
import { createWriter } from '../../src/recorder/writer';
import { aRecording } from '../support/builders';
import { oldestDriver, samplesOf } from '../support/database';

/** `disk.onWrite` runs while each write is in flight, and can fail it. */
async function aWriter() {
  const driver = oldestDriver();
  const disk = { onWrite: () => {} };
  const database = await openDatabase({
    ...driver,
    async batch(writes) {
      await disk.onWrite(writes);
      await driver.batch(writes);
    },
  });
  const recording = aRecording({ status: 'recording' });
  const writer = createWriter(database, recording);
  const added = [];
  return {
    disk,
    writer,
    added,
    add(count) {
      for (let n = 0; n < count; n++) {
        added.push({ t: added.length });
        writer.add(added.at(-1));
      }
    },
    end: () => writer.end(aRecording(), { traces: {}, checkpoints: [] }),
    samples: () => samplesOf(database, recording.id),
    status: async () => (await database.recordings.get(recording.id))?.status,
  };
}

test('samples that fill the block while it is being written are all stored, once', async () => {
  const { disk, writer, add, added, samples } = await aWriter();
  await writer.flush();
  add(238);
  disk.onWrite = () => added.length < 700 && add(77);
  await Promise.all([writer.flush(), writer.flush()]);
  expect(await samples()).toEqual(added);
  expect(added).toHaveLength(700);
});

test('a recording is not marked as ended until its samples are stored', async () => {
  const { disk, writer, add, added, end, samples, status } = await aWriter();
  add(1000);
  end();
  let room = 3;
  disk.onWrite = () => (room-- > 0 ? null : Promise.reject(new Error('full')));
  expect(await writer.flush()).toBe(false);
  expect(await samples()).toEqual(added.slice(0, 480));
  expect(await status()).toBe('recording');

  room = Infinity;
  expect(await writer.flush()).toBe(true);
  expect(await samples()).toEqual(added);
  expect(await status()).toBe('completed');
});

test('a change of status during the last writes does not reopen the recording', async () => {
  const { disk, writer, add, end, status } = await aWriter();
  await writer.flush();
  add(1);
  disk.onWrite = () => {
    disk.onWrite = () => {};
    writer.update(aRecording({ status: 'paused' }));
    end();
  };
  await writer.flush();
  await writer.flush();
  expect(await status()).toBe('completed');
});
