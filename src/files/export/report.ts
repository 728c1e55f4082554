import { FIGURE_KEYS, figureOf } from '../../analysis/figures';
import { hasPoints } from '../../analysis/geometry/chart';
import { isPlaced } from '../../analysis/geometry/route';
import { chartsOf } from '../../analysis/recordingCharts';
import { i18n } from '../../locales';
import type { PdfBlock, PdfChart, PdfDocument } from '../../types/exports';
import { formatTitle, getStartTime, type ExportSource } from './source';

/** The first two charts have the most detail, and get the full width. */
const FULL_WIDTH_CHART_COUNT = 2;

function formatSubtitle(source: ExportSource): string {
  const { recording, stats, carName, format } = source;
  const { zone, sampleCount } = recording;
  const start = format.time(getStartTime(source), zone);
  const end = stats.toT === null ? start : format.time(stats.toT, zone);
  return [
    carName,
    start === end ? start : `${start} – ${end}`,
    i18n.t(`detail.sources.${recording.source}`),
    i18n.t('detail.samples', {
      count: sampleCount,
      shown: format.number(sampleCount),
    }),
  ].join(' · ');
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

/** Omits charts without readings. The last two share a row if neither needs the full width. */
function buildCharts(source: ExportSource): PdfBlock[] {
  const charts = chartsOf(source, source.format, i18n.t)
    .filter(hasPoints)
    .map((chart): PdfChart => ({ kind: 'lines', chart }));
  const [left, right] = charts.slice(FULL_WIDTH_CHART_COUNT).slice(-2);
  return left && right
    ? [...charts.slice(0, -2), { kind: 'chartPair', charts: [left, right] }]
    : charts;
}

export function buildReport(source: ExportSource): PdfDocument {
  const drawings = source.stats.durationS
    ? [...buildRoute(source), ...buildCharts(source)]
    : [];
  return {
    title: formatTitle(source),
    subtitle: formatSubtitle(source),
    blocks: [buildFigures(source), ...buildNotes(source), ...drawings],
  };
}
