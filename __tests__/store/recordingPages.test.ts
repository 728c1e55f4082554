import { createRecordingPages } from '../../src/store/recordingPages';
import { aRecording } from '../support/builders';
import { emptyDatabase } from '../support/database';

const RECORDING_COUNT = 45;

/** All recordings have the same start time, so only the id orders the pages. */
async function loadFirstPage(filter = {}) {
  const database = await emptyDatabase();
  for (let index = 0; index < RECORDING_COUNT; index++) {
    await database.recordings.save(aRecording({ id: `recording-${index}` }));
  }
  const { getState } = createRecordingPages(database, filter);
  await getState().reload();
  return { database, getState };
}

test('the first page holds 30 recordings', async () => {
  const { getState } = await loadFirstPage();
  expect(getState().data).toHaveLength(30);
  expect(getState().complete).toBe(false);
});

test('concurrent loadMore calls list each recording once', async () => {
  const { database, getState } = await loadFirstPage();
  await Promise.all([getState().loadMore(), getState().loadMore()]);
  expect(getState().data).toEqual(await database.recordings.list());
});

test('a reload keeps the pages that were loaded', async () => {
  const { database, getState } = await loadFirstPage();
  await getState().loadMore();
  await database.erase.recording('recording-7');
  await getState().reload();
  expect(getState().data).toHaveLength(RECORDING_COUNT - 1);
});

test('a filter that matches nothing sets allHidden', async () => {
  const { getState } = await loadFirstPage({ kind: 'charge' });
  expect(getState()).toMatchObject({ data: [], allHidden: true });
});
