import { fonts, light as colors, radius, space } from '../../theme';
import type { Files } from '../../types/files';
import { markup, type Markup } from '../markup';

/** Android's PDF printer adds no margins, so `@page` sets them. The printer sets the paper size. */
const RULES: Markup = {
  source: `
@page { margin: 36pt; }
@page { @bottom-right { content: counter(page) ' / ' counter(pages); font: 9px Poppins, sans-serif; color: ${colors.muted}; } }
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 11px/1.45 Poppins, -apple-system, Roboto, sans-serif; color: ${colors.text}; background: ${colors.page}; overflow-wrap: break-word; }
@media screen { body { max-width: 740px; margin: auto; padding: ${space.xl}px; } }
h1 { font-size: 22px; line-height: 1.25; }
h2 { font-size: 12px; }
h1, h2, b, th { font-weight: 600; }
small, .muted { font-size: 10px; font-weight: 400; color: ${colors.muted}; }
section { margin-top: ${space.md}px; }
section > h2 { margin-bottom: ${space.xs}px; break-after: avoid; }

header { display: flex; align-items: flex-start; gap: ${space.xl}px; padding-bottom: ${space.md}px; border-bottom: 2px solid ${colors.primary}; }
header .titles { flex: 1; min-width: 0; }
header p { font-size: 12px; color: ${colors.muted}; }
.brand { display: flex; align-items: center; gap: 6px; font-size: 15px; }
footer { margin-top: ${space.sm}px; text-align: center; break-before: avoid; }

.figures, .card, .pair, .note, tr { break-inside: avoid; }
.card + .note { break-before: avoid; }
.tiles { display: grid; gap: ${space.sm}px; }
.tile, .note { padding: ${space.sm}px ${space.md}px; border-radius: ${radius.small}px; background: ${colors.card}; }
.tile { padding-right: ${space.xs}px; }
.tile > div { height: 100%; padding-left: ${space.sm}px; border-left: 2px solid; }
.tile b { font-size: 15px; line-height: 22px; }
.tile .missing { line-height: 22px; color: ${colors.muted}; }
.note p { white-space: pre-wrap; }

.card { border: 1px solid ${colors.tileBorder}; border-radius: ${radius.small}px; padding: ${space.sm}px ${space.md}px; }
.card svg { display: block; width: 100%; height: auto; font-size: 10px; fill: ${colors.muted}; }
.caption { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: ${space.md}px; margin-bottom: ${space.xs}px; }
.caption h2 { margin-right: auto; }
.swatch { display: inline-block; width: 7px; height: 7px; margin-right: ${space.xs}px; border-radius: 50%; }
.empty { padding: ${space.lg}px; text-align: center; }
.axis-title { text-align: center; }
.pair { display: flex; gap: ${space.md}px; }
.pair > section { flex: 1; min-width: 0; }

table { width: 100%; border-collapse: collapse; font-size: 9.5px; }
thead { display: table-header-group; }
th, td { padding: ${space.xs}px 6px; text-align: left; vertical-align: top; }
th { background: ${colors.card}; vertical-align: bottom; }
td { border-bottom: 1px solid ${colors.border}; word-break: break-word; }
.numeric { text-align: right; }
td.numeric, td.no-wrap { white-space: nowrap; }
.totals { font-weight: 600; break-before: avoid; }
.totals td { border-top: 2px solid ${colors.text}; border-bottom: 0; }
`,
};

export function renderStyleSheet(getFontUrl: Files['getFontUrl']): Markup {
  const declareFont = (fontName: string, weight: number) => markup`
@font-face { font-family: Poppins; font-weight: ${weight}; font-display: swap; src: url(${getFontUrl(fontName)}); }`;
  return markup`<style>${RULES}${declareFont(fonts.regular, 400)}${declareFont(fonts.semibold, 600)}</style>`;
}
