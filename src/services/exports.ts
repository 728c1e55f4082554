import { createExporter } from '../store/exporter';
import type { RemovalServices } from './removal';

/** Adds the exporter, and deletes the previous launch's export files in the background. */
export async function withExports(services: RemovalServices) {
  // A failure leaves only cache files, which the next launch deletes.
  services.device.files.clear().catch(() => undefined);
  return { ...services, exporter: createExporter(services) };
}

export type ExportServices = Awaited<ReturnType<typeof withExports>>;
