import type { RecordingKind } from '../types/recording';
import type { Sample } from '../types/sample';
import {
  beginCourse,
  follow,
  isLost,
  isOver,
  kindStartedBy,
  type Course,
} from './boundaries';
import { isGap, isParked } from './steps';

export interface RecordingSink {
  add(sample: Sample): void;
  end(): void;
}

interface ActiveRecording {
  sink: RecordingSink;
  course: Course;
  /** The samples of a stop after its first. They are kept only if the stop is not final. */
  stopSamples: Sample[];
}

const isActive = ({ phase }: Course) =>
  phase === 'driving' || phase === 'charging';

/** Whether the recording ended in the gap between `previous` and `sample`. */
function endsInGap(course: Course, previous: Sample, sample: Sample): boolean {
  // Some loggers write nothing while the car is parked. Repeating the previous
  // state with the new odometer lets the boundary rules judge that stop.
  const repeated = { ...previous, t: sample.t, odometerKm: sample.odometerKm };
  return (
    isLost(course, sample.t - previous.t) || isOver(follow(course, repeated))
  );
}

/**
 * Splits one car's continuous log, in increasing time, by the recorder's rules.
 * Each recording receives exactly the samples that its statistics cover.
 */
export function createSplitter(
  openSink: (kind: RecordingKind) => RecordingSink,
): RecordingSink {
  let open: ActiveRecording | undefined;
  let previous: Sample | undefined;

  function endRecording() {
    open?.sink.end();
    open = undefined;
  }

  function startRecording(kind: RecordingKind, sample: Sample) {
    const sink = openSink(kind);
    if (
      kind === 'drive' &&
      previous &&
      isParked(previous) &&
      !isGap(previous, sample)
    ) {
      sink.add(previous);
    }
    sink.add(sample);
    open = { sink, course: follow(beginCourse(kind), sample), stopSamples: [] };
  }

  function continueRecording(recording: ActiveRecording, sample: Sample) {
    const { sink, stopSamples, course: previousCourse } = recording;
    const course = follow(previousCourse, sample);
    recording.course = course;
    stopSamples.push(sample);
    if (isActive(course) || isActive(previousCourse)) {
      stopSamples.splice(0).forEach(kept => sink.add(kept));
    }
    const startsCharge =
      course.kind === 'drive' && kindStartedBy(sample) === 'charge';
    if (isOver(course) || startsCharge) {
      endRecording();
    }
  }

  return {
    add(sample) {
      if (
        open &&
        previous &&
        isGap(previous, sample) &&
        endsInGap(open.course, previous, sample)
      ) {
        endRecording();
      }
      if (open) {
        continueRecording(open, sample);
      }
      const kind = open ? null : kindStartedBy(sample);
      if (kind) {
        startRecording(kind, sample);
      }
      previous = sample;
    },
    end: endRecording,
  };
}
