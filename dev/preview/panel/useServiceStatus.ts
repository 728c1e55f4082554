import { useEffect, useState } from 'react';
import type { RemoteControl } from '../../service/remoteControl';

const EVERY_MS = 500;

const read = async (control: RemoteControl, vin: string) => ({
  car: await control.state(vin),
  keys: await control.keyStatus(vin),
  streams: await control.openStreams(),
});

export type ServiceStatus = Awaited<ReturnType<typeof read>>;

/** The truth about a stand-in car. Null until it is known, and once the server has gone. */
export function useServiceStatus(control: RemoteControl, vin: string) {
  const [status, setStatus] = useState<ServiceStatus | null>(null);
  useEffect(() => {
    let watching = true;
    async function watch() {
      const latest = await read(control, vin).catch(() => null);
      if (watching) {
        setStatus(latest);
        if (latest) {
          setTimeout(watch, EVERY_MS);
        }
      }
    }
    void watch();
    return () => {
      watching = false;
    };
  }, [control, vin]);
  return status;
}
