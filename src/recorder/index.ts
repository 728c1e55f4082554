import type { Notice } from '../types/device';
import type { RecordingKind } from '../types/recording';
import type { Summary } from '../types/summary';
import { createAutoStart } from './autoStart';
import { createKeepAlive } from './keepAlive';
import type { EndReason, RecorderEvent } from './machine/types';
import { createNotices, type Wording } from './notices';
import type { RecorderPorts } from './ports';
import { recoverAll } from './recovery';
import { startRun, type LiveRecording, type Run } from './runner';

export interface RecorderStatus {
  /** By VIN. A car has at most one recording running. */
  live: Record<string, LiveRecording>;
  /** The cars whose automatic start is on. */
  armed: string[];
  /** The recordings whose last write failed, and is being tried again. */
  unsaved: string[];
  /** Whether location is refused or switched off, or the service failed to start. */
  foregroundOnly: boolean;
}

/** No action rejects: a failure shows in the status, and is tried again. */
export interface Recorder {
  start(vin: string, kind: RecordingKind): Promise<unknown>;
  pause(vin: string): Promise<void>;
  resume(vin: string): Promise<void>;
  stop(vin: string): Promise<void>;
  /** False if location was refused, without which it cannot work. */
  arm(vin: string): Promise<boolean>;
  disarm(vin: string): void;
  allowBackground(): Promise<boolean>;
  /** Ends every recording, and disarms every car. */
  stopAll(reason?: EndReason): Promise<void>;
  /** Before deleting one car's data or all: nothing of it is written afterwards. */
  discard(vin?: string): Promise<void>;
  /** Null unless that recording is running. */
  summaryOf(id: string): Summary | null;
  /** Once, at launch. Gives the number of recordings that a kill cut short. */
  recover(): Promise<number>;
}

export const IDLE: RecorderStatus = {
  live: {},
  armed: [],
  unsaved: [],
  foregroundOnly: false,
};

/** Joins the cars' recordings, automatic start and the background service. */
export function createRecorder(
  ports: RecorderPorts & Wording,
  publish: (status: RecorderStatus) => void,
): Recorder {
  const { backgroundService } = ports.device;
  let status = IDLE;
  /** By recording. A run stays here until its last write has succeeded. */
  const runs = new Map<string, Run>();
  const notices = createNotices(ports);
  const autoStart = createAutoStart(ports, begin);
  const keepAlive = createKeepAlive(ports, {
    onFix(fix) {
      autoStart.onFix(fix);
      showNotice();
    },
    onForegroundOnly: foregroundOnly => change({ foregroundOnly }),
  });

  const showNotice = () =>
    keepAlive.setNotice(
      notices.ongoing(Object.values(status.live), status.armed),
    );

  function change(changes: Partial<RecorderStatus>) {
    status = { ...status, ...changes };
    autoStart.watch(status.armed, Object.keys(status.live));
    showNotice();
    publish(status);
  }

  function postNotice(notice: Notice) {
    // A notice that cannot be shown must not affect the recording.
    backgroundService.announce(notice).catch(() => {});
  }

  function onWrite(id: string, succeeded: boolean) {
    const failedBefore = status.unsaved.includes(id);
    if (succeeded && failedBefore) {
      change({ unsaved: status.unsaved.filter(other => other !== id) });
    } else if (!succeeded && !failedBefore) {
      change({ unsaved: [...status.unsaved, id] });
      postNotice(notices.writeFailed);
    }
  }

  function onEnd(ended: LiveRecording, reason: EndReason) {
    const live = { ...status.live };
    delete live[ended.recording.vin];
    change({ live });
    autoStart.onEnd(ended, reason);
    if (reason !== 'stopped') {
      const isUnsaved = status.unsaved.includes(ended.recording.id);
      postNotice(
        isUnsaved ? notices.writeFailed : notices.ended(ended, reason),
      );
    }
  }

  /** The session can end while a permission dialog is open. */
  const isSignedIn = (vin: string) =>
    ports.linkTo(vin).connection() !== undefined;

  function begin(vin: string, kind: RecordingKind) {
    if (!status.live[vin] && isSignedIn(vin)) {
      const run = startRun(ports, vin, kind, {
        isArmed: () => status.armed.includes(vin),
        onProgress: live => change({ live: { ...status.live, [vin]: live } }),
        onWrite,
        onEnd,
        onStored: id => runs.delete(id),
      });
      runs.set(run.id, run);
    }
  }

  const tell = async (vin: string, event: RecorderEvent) =>
    runs.get(status.live[vin]?.recording.id ?? '')?.tell(event);

  async function allowBackground() {
    const allowed = await keepAlive.requestPermission();
    change({ foregroundOnly: !allowed });
    return allowed;
  }

  function disarm(vin?: string) {
    change({ armed: status.armed.filter(other => vin && other !== vin) });
  }

  async function halt(reason: EndReason, vin?: string): Promise<Run[]> {
    const chosen = [...runs.values()].filter(run => !vin || run.vin === vin);
    disarm(vin);
    await Promise.all(chosen.map(run => run.tell({ type: 'stop', reason })));
    return chosen;
  }

  backgroundService.onStopPressed(() => halt('stopped'));

  return {
    start(vin, kind) {
      begin(vin, kind);
      return allowBackground();
    },
    pause: vin => tell(vin, { type: 'pause' }),
    resume: vin => tell(vin, { type: 'resume' }),
    stop: vin => tell(vin, { type: 'stop', reason: 'stopped' }),
    async arm(vin) {
      const allowed = await allowBackground();
      if (allowed && isSignedIn(vin) && !status.armed.includes(vin)) {
        change({ armed: [...status.armed, vin] });
      }
      return allowed;
    },
    disarm,
    allowBackground,
    async stopAll(reason = 'stopped') {
      if (
        reason === 'signedOut' &&
        status.armed.length > 0 &&
        runs.size === 0
      ) {
        postNotice(notices.disarmedBySignOut);
      }
      await halt(reason);
    },
    async discard(vin) {
      const halted = await halt('stopped', vin);
      await Promise.all(halted.map(run => run.discard()));
    },
    summaryOf: id => runs.get(id)?.summary() ?? null,
    recover: () => recoverAll(ports, onWrite),
  };
}
