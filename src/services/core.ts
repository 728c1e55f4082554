import { v4 as uuid } from 'uuid';
import { openDatabase } from '../database';
import { i18n } from '../locales';
import { createPlacesStore } from '../store/placesStore';
import { createSettingsStore, settingsOf } from '../store/settingsStore';
import type { Ports } from '../types/ports';
import { withPulse } from '../utils/clock';
import { createFormat } from '../utils/format';

/** What every other service stands on. */
export async function withCore(ports: Ports) {
  const { device } = ports;
  const database = await openDatabase(await device.openDatabase());
  const settings = await createSettingsStore(database);
  return {
    ...ports,
    database,
    settings,
    places: await createPlacesStore(database),
    clock: withPulse(device.clock),
    t: i18n.t,
    newId: () => uuid({ random: device.randomBytes(16) }),
    formatFor: (vin: string | null) =>
      createFormat(i18n.t, device.region, settingsOf(settings.getState(), vin)),
  };
}

export type CoreServices = Awaited<ReturnType<typeof withCore>>;
