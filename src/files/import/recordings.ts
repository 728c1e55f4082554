import { createSplitter, type RecordingSink } from '../../analysis/splitter';
import { createSummarizer } from '../../analysis/summary';
import type { ImportStage, StagedRow } from '../../database/importStage';
import type { Job } from '../../types/common';
import type { Recording, RecordingKind } from '../../types/recording';
import type { Sample } from '../../types/sample';
import type { Overview, RecordingStats } from '../../types/summary';
import type { Vehicle } from '../../types/vehicle';
import type { FormatReader, SkipReason } from './types';

export interface FoundRecording {
  vehicle: Vehicle;
  recording: Recording;
  overview: Overview;
}

/** Receives one recording's samples, and then the finished recording. */
interface RecordingConsumer {
  id: string;
  addSample?(sample: Sample): void;
  finish(found: FoundRecording): Promise<unknown>;
}

interface ScanOptions {
  stage: ImportStage;
  reader: FormatReader;
  zone: string;
  createConsumer(): RecordingConsumer;
  onSkip?(reason: SkipReason): void;
}

/** True for a single reading, or for a gear change during which the car never moved. */
const isEmptyRecording = (stats: RecordingStats) =>
  !stats.durationS || (stats.distanceKm === 0 && !stats.maxSpeed);

const isSameReading = (row: StagedRow, other?: StagedRow) =>
  row.sample.t === other?.sample.t &&
  row.stream === other.stream &&
  row.source === other.source;

/** Splits the staged rows into recordings, in time order, with bounded memory. */
export async function scanRecordings(options: ScanOptions, job: Job) {
  const { stage, reader, zone, createConsumer, onSkip } = options;
  const pipelineByVin = new Map<string, ReturnType<typeof createPipeline>>();
  const finished: [RecordingConsumer, FoundRecording][] = [];
  let previousRow: StagedRow | undefined;

  function openRecording(vehicle: Vehicle, kind: RecordingKind): RecordingSink {
    const consumer = createConsumer();
    const summarizer = createSummarizer(kind);
    const span = { startedAt: Infinity, endedAt: 0, sampleCount: 0 };
    return {
      add(sample) {
        span.startedAt = Math.min(span.startedAt, sample.t);
        span.endedAt = sample.t;
        span.sampleCount += 1;
        summarizer.add(sample);
        consumer.addSample?.(sample);
      },
      end() {
        const { stats, thumbnail, overview } = summarizer.summary();
        const recording: Recording = {
          ...span,
          id: consumer.id,
          vin: vehicle.vin,
          kind,
          source: 'import',
          status: 'completed',
          zone,
          note: null,
          stats,
          thumbnail,
        };
        if (!isEmptyRecording(stats)) {
          finished.push([consumer, { vehicle, recording, overview }]);
        }
      },
    };
  }

  function createPipeline(vehicle: Vehicle) {
    const joinRow = reader.createJoiner();
    const splitter = createSplitter(kind => openRecording(vehicle, kind));
    // Of several joined samples with the same time, the last is the most complete.
    let pending: Sample | undefined;
    return {
      addRow(row: StagedRow) {
        const sample = joinRow(row);
        if (pending && sample && sample.t > pending.t) {
          splitter.add(pending);
        }
        pending = sample ?? pending;
      },
      end() {
        if (pending) {
          splitter.add(pending);
        }
        splitter.end();
      },
    };
  }

  function routeRow(row: StagedRow) {
    const vehicle = reader.getVehicle(row);
    if (!vehicle) {
      onSkip?.('unknownCar');
    } else if (isSameReading(row, previousRow)) {
      onSkip?.('duplicate');
    } else {
      const pipeline =
        pipelineByVin.get(vehicle.vin) ?? createPipeline(vehicle);
      pipelineByVin.set(vehicle.vin, pipeline);
      pipeline.addRow(row);
    }
    previousRow = row;
  }

  async function drainFinished() {
    for (const [consumer, found] of finished.splice(0)) {
      await consumer.finish(found);
    }
  }

  await stage.readSorted(async (rows, progress) => {
    rows.forEach(routeRow);
    await drainFinished();
    await job.step(progress);
  });
  pipelineByVin.forEach(pipeline => pipeline.end());
  await drainFinished();
}
