import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import type { Cancel } from '../../types/common';
import type { Bluetooth } from '../../types/transports';

/** How a car's advertised name starts. One more letter follows, which varies. */
export const nameStemOf = (vin: string) =>
  `S${bytesToHex(sha1(strToU8(vin)).subarray(0, 8))}`;

/** Shares the phone's one scan, which runs only while somebody looks for a car. */
export function createScanner(bluetooth: Bluetooth) {
  const searches = new Set<{ stem: string; onSeen(id: string): void }>();
  let stopScan: Cancel | undefined;

  return (vin: string, onSeen: (id: string) => void): Cancel => {
    const search = { stem: nameStemOf(vin), onSeen };
    searches.add(search);
    stopScan ??= bluetooth.scan(({ id, name }) =>
      [...searches]
        .filter(({ stem }) => name.startsWith(stem))
        .forEach(match => match.onSeen(id)),
    );
    return () => {
      if (searches.delete(search) && searches.size === 0) {
        stopScan?.();
        stopScan = undefined;
      }
    };
  };
}

export type LookFor = ReturnType<typeof createScanner>;
