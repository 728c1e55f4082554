import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import type { Cancel } from '../../types/common';
import type { Device } from '../../types/device';
import type { Range } from '../../types/keys';
import type { ScanListener } from '../../types/transports';
import { SECOND } from '../../utils/clock';
import { firstEvent } from './firstEvent';

const SCAN_TIMEOUT_MS = 4 * SECOND;

/** Android returns no results to an app that starts more than five scans in 30 s. */
const RESULT_TTL_MS = 7 * SECOND;

/** `deviceId` is present when `range` is `near`. */
interface ScanResult {
  range: Range;
  deviceId?: string;
}

/** How a car's advertised name starts. One more letter follows, which varies. */
export const nameStemOf = (vin: string) =>
  `S${bytesToHex(sha1(strToU8(vin)).subarray(0, 8))}`;

/** Shares the phone's one scan, which runs only while a search is pending. */
export function createScanner({
  bluetooth,
  clock,
}: Pick<Device, 'bluetooth' | 'clock'>) {
  const listeners = new Set<ScanListener>();
  const cache = new Map<string, { deviceId: string; foundAt: number }>();
  let stopScan: Cancel | undefined;

  function subscribe(listener: ScanListener): Cancel {
    listeners.add(listener);
    stopScan ??= bluetooth.scan({
      onFound: found => listeners.forEach(each => each.onFound(found)),
      onLocationOff: () => listeners.forEach(each => each.onLocationOff()),
    });
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) {
        stopScan?.();
        stopScan = undefined;
      }
    };
  }

  async function scanForCar(vin: string): Promise<ScanResult> {
    const namePrefix = nameStemOf(vin);
    const result = await firstEvent<ScanResult>(
      clock,
      SCAN_TIMEOUT_MS,
      report =>
        subscribe({
          onFound({ id, name }) {
            if (name.startsWith(namePrefix)) {
              cache.set(vin, { deviceId: id, foundAt: clock.now() });
              report({ range: 'near', deviceId: id });
            }
          },
          onLocationOff: () => report({ range: 'locationOff' }),
        }),
    );
    return result ?? { range: 'away' };
  }

  return {
    async findCar(vin: string): Promise<ScanResult> {
      const state = await bluetooth.getState().catch(() => 'off' as const);
      if (state !== 'ready') {
        return { range: state };
      }
      const cached = cache.get(vin);
      return cached && Math.abs(clock.now() - cached.foundAt) < RESULT_TTL_MS
        ? { range: 'near', deviceId: cached.deviceId }
        : scanForCar(vin);
    },
    /** Makes the next `findCar` for `vin` scan again. */
    invalidateResult(vin: string) {
      cache.delete(vin);
    },
  };
}

export type Scanner = ReturnType<typeof createScanner>;
