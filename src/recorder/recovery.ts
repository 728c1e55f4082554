import { createSummarizer } from '../analysis/summary';
import type { Recording } from '../types/recording';
import { SECOND, sleep } from '../utils/clock';
import type { RecorderPorts } from './ports';

const RETRY_MS = 10 * SECOND;

type OnWrite = (id: string, succeeded: boolean) => void;

/** Gives way after each block, so that a long recording never holds up the screen. */
async function readBack({ database, device }: RecorderPorts, cut: Recording) {
  const summarizer = createSummarizer(cut.kind);
  let sampleCount = 0;
  let endedAt = cut.startedAt;
  await database.samples.eachBlock(cut.id, block => {
    for (const sample of block) {
      summarizer.add(sample);
      endedAt = sample.t;
    }
    sampleCount += block.length;
    return device.nextTurn();
  });
  return { ...summarizer.summary(), sampleCount, endedAt };
}

async function recover(ports: RecorderPorts, cut: Recording, onWrite: OnWrite) {
  try {
    const { overview, ...found } = await readBack(ports, cut);
    const changes = { ...found, status: 'failed' } as const;
    await ports.database.recordings.amend(cut.id, changes, overview);
    onWrite(cut.id, true);
  } catch {
    onWrite(cut.id, false);
    await sleep(ports.clock, RETRY_MS);
    void recover(ports, cut, onWrite);
  }
}

/**
 * Marks the recordings that a kill left open as failed, and gives their number.
 * Their figures follow in the background. A full disk only puts that off.
 */
export async function recoverAll(ports: RecorderPorts, onWrite: OnWrite) {
  const { recordings } = ports.database;
  const unfinished = await recordings.unfinished();
  for (const cut of unfinished) {
    await recordings
      .amend(cut.id, { status: 'failed' })
      .catch(() => onWrite(cut.id, false));
    void recover(ports, cut, onWrite);
  }
  return unfinished.length;
}
