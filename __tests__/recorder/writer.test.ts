import { openDatabase } from '../../src/database';
import { createWriter } from '../../src/recorder/writer';
import { aRecording } from '../support/builders';
import { oldestDriver, samplesOf } from '../support/database';

/** `disk.onWrite` runs while each write is in flight, and can fail it. */
async function setUpWriter() {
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
    addSamples(sampleCount) {
      for (let index = 0; index < sampleCount; index++) {
        added.push({ t: added.length });
        writer.add(added.at(-1));
      }
    },
    endRecording: () =>
      writer.end(aRecording(), { traces: {}, checkpoints: [] }),
    readSamples: () => samplesOf(database, recording.id),
    readStatus: async () =>
      (await database.recordings.get(recording.id))?.status,
  };
}

test('samples that fill the block while it is being written are all stored, once', async () => {
  const { disk, writer, addSamples, added, readSamples } = await setUpWriter();
  await writer.flush();
  addSamples(238);
  disk.onWrite = () => added.length < 700 && addSamples(77);
  await Promise.all([writer.flush(), writer.flush()]);
  expect(await readSamples()).toEqual(added);
  expect(added).toHaveLength(700);
});

test('a recording is not marked as ended until its samples are stored', async () => {
  const {
    disk,
    writer,
    addSamples,
    added,
    endRecording,
    readSamples,
    readStatus,
  } = await setUpWriter();
  addSamples(1000);
  endRecording();
  let remainingWrites = 3;
  disk.onWrite = () =>
    remainingWrites-- > 0 ? null : Promise.reject(new Error('full'));
  expect(await writer.flush()).toBe(false);
  expect(await readSamples()).toEqual(added.slice(0, 480));
  expect(await readStatus()).toBe('recording');

  remainingWrites = Infinity;
  expect(await writer.flush()).toBe(true);
  expect(await readSamples()).toEqual(added);
  expect(await readStatus()).toBe('completed');
});

test('a change of status during the last writes does not reopen the recording', async () => {
  const { disk, writer, addSamples, endRecording, readStatus } =
    await setUpWriter();
  await writer.flush();
  addSamples(1);
  disk.onWrite = () => {
    disk.onWrite = () => {};
    writer.update(aRecording({ status: 'paused' }));
    endRecording();
  };
  await writer.flush();
  await writer.flush();
  expect(await readStatus()).toBe('completed');
});
