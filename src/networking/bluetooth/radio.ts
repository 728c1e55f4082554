import type { Cancel } from '../../types/common';
import type { Device } from '../../types/device';
import type { Range } from '../../types/keys';
import { SECOND } from '../../utils/clock';
import { createEmitter } from '../../utils/emitter';
import { createCarLink, type CarLink } from './carLink';
import { createScanner } from './scanner';

const LOOK_EVERY_MS = 8 * SECOND;

/** The phone's Bluetooth, as one link for each car. */
export function createRadio(
  device: Pick<Device, 'bluetooth' | 'clock' | 'foreground'>,
) {
  const scanner = createScanner(device);
  const ranges = createEmitter<{ vin: string; range: Range }>();
  const links: Record<string, CarLink> = {};

  const linkTo = (vin: string) =>
    (links[vin] ??= createCarLink(vin, device, scanner, range =>
      ranges.emit({ vin, range }),
    ));

  let onScreen = true;
  device.foreground.watch(value => {
    onScreen = value;
    // The idle timer stalls in the background, and would leave the link taken.
    if (!onScreen) {
      Object.values(links).forEach(link => link.release());
    }
  });

  return {
    linkTo,
    onRange: ranges.listen,
    /** Looks for the car again and again, while the app is on screen. */
    watchRange(vin: string): Cancel {
      let stopTimer: Cancel;
      const look = () => {
        stopTimer = device.clock.after(LOOK_EVERY_MS, look);
        if (onScreen) {
          void linkTo(vin).checkRange();
        }
      };
      look();
      return () => stopTimer();
    },
  };
}

export type Radio = ReturnType<typeof createRadio>;
