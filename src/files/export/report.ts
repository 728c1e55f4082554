import { FIGURE_KEYS, figureOf } from '../../analysis/figures';
import { hasPoints } from '../../analysis/geometry/chart';
import { isPlaced } from '../../analysis/geometry/route';
import { getStartTime } from '../../analysis/openRecording';
import { formatRecordingPlaces } from '../../analysis/places/labels';
import { chartsOf } from '../../analysis/recordingCharts';
import { formatSampleCount } from '../../analysis/recordingLabels';
import { i18n } from '../../locales';
import type { PdfBlock, PdfChart, PdfDocument } from '../../types/exports';
import { dayOf } from '../../utils/zone';
import { formatTitle, type ExportSource } from './source';

/** Such as "10:00 – 10:45". An end on a later day includes its date. */
function formatTimeRange(source: ExportSource): string {
  const {
    recording: { zone },
    stats,
    format,
  } = source;
  const startTime = getStartTime(source);
  const endTime = stats.toT ?? startTime;
  const isSameDay = dayOf(startTime, zone) === dayOf(endTime, zone);
  const start = format.time(startTime, zone);
  const end = isSameDay
    ? format.time(endTime, zone)
    : format.dateTime(endTime, zone);
  return start === end ? start : `${start} – ${end}`;
}

function formatSubtitle(source: ExportSource): string {
  const { recording, stats, carName, places, format } = source;
  const { kind, sampleCount } = recording;
  const parts = [
    carName,
    formatTimeRange(source),
    formatRecordingPlaces(i18n.t, { kind, stats }, places),
    i18n.t(`detail.sources.${recording.source}`),
    formatSampleCount(i18n.t, format, sampleCount),
  ];
  return parts.filter(part => part !== null).join(' · ');
}

function buildFigures({ recording, stats, format }: ExportSource): PdfBlock {
  // A gap is reported as a note, and only if there is one.
  const keys = FIGURE_KEYS[recording.kind].filter(key => key !== 'gap');
  return {
    kind: 'figures',
    figures: keys.map(key => figureOf(key, stats, format, i18n.t)),
  };
}

function buildNotes({ recording, stats, format }: ExportSource): PdfBlock[] {
  const notes: PdfBlock[] = [];
  const addNote = (title: string, text: string) =>
    notes.push({ kind: 'note', title, text });

  if (recording.note) {
    addNote(i18n.t('exports.report.note'), recording.note);
  }
  if (recording.status === 'failed') {
    addNote(i18n.t('detail.failed.title'), i18n.t('detail.failed.message'));
  }
  if (recording.endedAt === null) {
    addNote(i18n.t('exports.running.title'), i18n.t('exports.running.message'));
  }
  if (stats.gapS > 0) {
    addNote(
      i18n.t('detail.gap.title', { duration: format.duration(stats.gapS) }),
      i18n.t(`detail.gap.${recording.kind}`),
    );
  }
  if (!stats.durationS) {
    addNote(
      i18n.t(`detail.idle.${recording.kind}`),
      i18n.t('exports.report.noCharts'),
    );
  }
  return notes;
}

function buildRoute({ recording, overview }: ExportSource): PdfBlock[] {
  const title = i18n.t('detail.sections.route');
  const route = overview.traces.route?.filter(isPlaced) ?? [];
  return recording.kind === 'drive' ? [{ kind: 'route', title, route }] : [];
}

/** Omits charts without readings. A charge's last two share a row, so that its report fits one page. */
function buildCharts(source: ExportSource): PdfBlock[] {
  const charts = chartsOf(source, source.format, i18n.t)
    .filter(hasPoints)
    .map((chart): PdfChart => ({ kind: 'lines', chart }));
  const [left, right] = charts.slice(-2);
  return source.recording.kind === 'charge' && left && right
    ? [...charts.slice(0, -2), { kind: 'chartPair', charts: [left, right] }]
    : charts;
}

export function buildReport(source: ExportSource): PdfDocument {
  const graphicBlocks = source.stats.durationS
    ? [...buildRoute(source), ...buildCharts(source)]
    : [];
  return {
    title: formatTitle(source),
    subtitle: formatSubtitle(source),
    blocks: [buildFigures(source), ...buildNotes(source), ...graphicBlocks],
  };
}
