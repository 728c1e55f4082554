import { getStartTime } from '../../analysis/openRecording';
import { GAP_MS } from '../../analysis/steps';
import { i18n } from '../../locales';
import type { Job, Position } from '../../types/common';
import type { OutputFile } from '../../types/files';
import type { Sample } from '../../types/sample';
import { toPosition } from '../../utils/geo';
import { isKnown, round } from '../../utils/numbers';
import { KMH_PER_METRE_PER_SECOND } from '../../utils/units';
import { markup } from '../markup';
import {
  formatTitle,
  streamSampleRows,
  type ExportSource,
  type SampleRow,
} from './source';

const SEGMENT_START = '<trkseg>\n';
const SEGMENT_END = '</trkseg>\n';

const formatUtcTime = (t: number) => new Date(t).toISOString();

function renderHeader(source: ExportSource): string {
  const { note } = source.recording;
  const name = `${source.carName}: ${formatTitle(source)}`;
  return markup`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${i18n.t('common.appName')}" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">
<metadata><name>${name}</name><time>${formatUtcTime(getStartTime(source))}</time></metadata>
<trk>
<name>${name}</name>${note && markup`<desc>${note}</desc>`}
`.source;
}

const renderNumber = (tagName: string, value: number | undefined) =>
  isKnown(value) ? `<${tagName}>${round(value, 2)}</${tagName}>` : '';

/** GPX prescribes metres, m/s and UTC. A point holds no text, so it needs no escaping. */
function renderPoint({ lat, lon }: Position, sample: Sample): string {
  const { t, elevationM, speedKmh = NaN, headingDeg } = sample;
  const motion =
    renderNumber('gpxtpx:speed', speedKmh / KMH_PER_METRE_PER_SECOND) +
    renderNumber('gpxtpx:course', headingDeg);
  const extensions =
    motion &&
    `<extensions><gpxtpx:TrackPointExtension>${motion}</gpxtpx:TrackPointExtension></extensions>`;
  return `<trkpt lat="${round(lat, 6)}" lon="${round(lon, 6)}">${renderNumber('ele', elevationM)}<time>${formatUtcTime(t)}</time>${extensions}</trkpt>\n`;
}

/** Writes GPX 1.1. A new segment starts after a gap, and after more than `GAP_MS` without a position. */
export async function writeGpx(
  file: OutputFile,
  source: ExportSource,
  job: Job,
): Promise<void> {
  /** Null while no segment is open. */
  let lastPointTime: number | null = null;

  function renderRow({ sample, isAfterGap }: SampleRow): string {
    let xml = '';
    if (
      lastPointTime !== null &&
      (isAfterGap || sample.t - lastPointTime > GAP_MS)
    ) {
      xml += SEGMENT_END;
      lastPointTime = null;
    }
    const position = toPosition(sample.lat, sample.lon);
    if (position) {
      xml += lastPointTime === null ? SEGMENT_START : '';
      xml += renderPoint(position, sample);
      lastPointTime = sample.t;
    }
    return xml;
  }

  await file.append(renderHeader(source));
  await streamSampleRows(source, job, rows =>
    file.append(rows.map(renderRow).join('')),
  );
  const segmentEnd = lastPointTime === null ? '' : SEGMENT_END;
  await file.append(`${segmentEnd}</trk>\n</gpx>\n`);
}
