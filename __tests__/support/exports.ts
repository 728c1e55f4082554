import { openRecording } from '../../src/analysis/openRecording';
import { unattended } from '../../src/utils/job';
import { aVehicle } from './builders';
import { storeRecording } from './samples';
import { aWorld } from './world';

/** Stores one recording in a signed-out app. `shareFile(kind)` returns the file that reaches the share sheet. */
export async function setUpExport(
  samples,
  { recording, vehicle, ...options } = {},
) {
  const world = await aWorld(options);
  const { database, exporter } = world.services;
  await database.vehicles.save([aVehicle(vehicle)]);
  const { id } = await storeRecording(database, samples, recording);
  const open = await openRecording(database, id);

  async function shareFile(kind, job = unattended) {
    const { file, mimeType } = await exporter.exportRecording(open, kind, job);
    await file.share(mimeType);
    const { name, bytes } = world.owner.shared.pop();
    return { name, mimeType, text: Buffer.from(bytes).toString() };
  }

  const readText = async kind => (await shareFile(kind)).text;
  return { world, shareFile, readText };
}
