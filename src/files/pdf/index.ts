import { i18n } from '../../locales';
import { light as colors, logo } from '../../theme';
import type { Job } from '../../types/common';
import type { PdfBlock, PdfDocument } from '../../types/exports';
import type { Files } from '../../types/files';
import type { Format } from '../../utils/format';
import { partOf } from '../../utils/job';
import { markup, type Markup } from '../markup';
import { CARD_WIDTH } from './card';
import { renderChart } from './charts';
import { renderFigures } from './figures';
import { renderRoute } from './route';
import { renderStyleSheet } from './styles';
import { renderTable } from './table';

interface RenderOptions extends Pick<Files, 'getFontUrl'> {
  format: Format;
  createdAt: number;
}

const LOGO = markup`
<svg aria-hidden="true" width="26" height="26" viewBox="${logo.viewBox}" stroke="${colors.accent}" stroke-linecap="round" stroke-linejoin="round">
  <path d="${logo.dial.d}" stroke-width="${logo.dial.strokeWidth}" fill="none"/>
  <path d="${logo.bolt.d}" stroke-width="${logo.bolt.strokeWidth}" fill="${colors.accent}"/>
</svg>`;

async function renderBlock(
  block: PdfBlock,
  format: Format,
  job: Job,
): Promise<Markup> {
  switch (block.kind) {
    case 'figures':
      return renderFigures(block.figures, block.title);
    case 'table':
      return renderTable(block, job);
    case 'lines':
    case 'bars':
      return renderChart(block, CARD_WIDTH.full);
    case 'chartPair':
      return markup`<div class="pair">${block.charts.map(chart => renderChart(chart, CARD_WIDTH.half))}</div>`;
    case 'route':
      return renderRoute(block.title, block.route, format);
    case 'note':
      return markup`<section class="note"><b>${block.title}</b><p>${block.text}</p></section>`;
  }
}

/** Renders `document` as an HTML page for `Files.printPdf`. It has no scripts and makes no network requests. */
export async function renderDocument(
  { title, subtitle, blocks }: PdfDocument,
  { format, createdAt, getFontUrl }: RenderOptions,
  job: Job,
): Promise<string> {
  const sections: Markup[] = [];
  for (const [index, block] of blocks.entries()) {
    const blockJob = partOf(
      job,
      index / blocks.length,
      (index + 1) / blocks.length,
    );
    sections.push(await renderBlock(block, format, blockJob));
    await blockJob.step(1);
  }

  return markup`<!doctype html>
<html lang="${i18n.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=740">
<title>${title} · ${subtitle}</title>
${renderStyleSheet(getFontUrl)}
</head>
<body>
<header>
  <div class="titles"><h1>${title}</h1><p>${subtitle}</p></div>
  <b class="brand">${LOGO}${i18n.t('common.appName')}</b>
</header>
<main>${sections}</main>
<footer class="muted">${i18n.t('exports.footer', { date: format.date(createdAt) })}</footer>
</body>
</html>
`.source;
}
