import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import Papa from 'papaparse';
import { openRecording } from '../../src/analysis/openRecording';
import { unattended } from '../../src/utils/job';
import { aVehicle } from './builders';
import { storeRecording } from './samples';
import { aWorld } from './world';

/** Rows as objects keyed by header. */
export const parseCsv = (text, delimiter = ',') =>
  Papa.parse(text, { header: true, delimiter, skipEmptyLines: true }).data;

/** Throws unless `text` is well-formed XML. */
export const parseXml = text =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/xml',
  );

export const parseHtml = text =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/html',
  );

export const findElements = (parent, tagName) =>
  Array.from(parent.getElementsByTagName(tagName));

export const getTexts = (parent, tagName) =>
  findElements(parent, tagName).map(element => element.textContent.trim());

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
