import { strToU8, zipSync } from 'fflate';
import { inputFile } from '../../dev/device/memoryFiles';
import { unattended } from '../../src/utils/job';
import { aWorld, S } from './world';

export const ZONE = 'Europe/Berlin';

/** `contents` is one file's text, or text or bytes by file name. */
export const createFiles = contents =>
  Object.entries(
    typeof contents === 'string' ? { 'log.csv': contents } : contents,
  ).map(([name, content]) =>
    inputFile(name, typeof content === 'string' ? strToU8(content) : content),
  );

export async function prepareImport(world, contents, answers = {}) {
  const { importer } = world.services;
  const inspection = await importer.inspect(createFiles(contents), unattended);
  const prepared = await importer.prepare(
    inspection,
    { zone: ZONE, vin: S, ...answers },
    unattended,
  );
  return { ...prepared, questions: inspection.questions };
}

/** Imports into `options.world`, or into a new app. The other options are the answers. */
export async function importFiles(contents, options = {}) {
  const { world = await aWorld(), ...answers } = options;
  const { save, preview, questions } = await prepareImport(
    world,
    contents,
    answers,
  );
  const totals = await save(unattended);
  const { database } = world.services;
  const recordings = (await database.recordings.list()).reverse();
  return { world, database, preview, questions, totals, recordings };
}

export const zipFiles = texts =>
  zipSync(
    Object.fromEntries(
      Object.entries(texts).map(([name, text]) => [name, strToU8(text)]),
    ),
  );

/** The values that all four formats can express. */
export const getOutline = ({
  vin,
  kind,
  startedAt,
  endedAt,
  sampleCount,
  stats,
}) => ({
  vin,
  kind,
  startedAt,
  endedAt,
  sampleCount,
  distanceKm: stats.distanceKm?.toFixed(3),
  maxSpeed: stats.maxSpeed?.toFixed(3),
  outsideTempC: stats.outsideTempC?.toFixed(3),
  startPosition: stats.startPosition,
  current: stats.current,
});

export const importOutlines = async contents =>
  (await importFiles(contents)).recordings.map(getOutline);
