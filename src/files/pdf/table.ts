import type { Job } from '../../types/common';
import type { PdfTable } from '../../types/exports';
import { forEachBatch } from '../batches';
import { markup, type Markup } from '../markup';

function getCellClass({ numeric, noWrap }: PdfTable['columns'][number]) {
  if (numeric) {
    return 'numeric';
  }
  return noWrap ? 'no-wrap' : 'text';
}

export async function renderTable(
  { title, columns, rows, totals }: PdfTable,
  job: Job,
): Promise<Markup> {
  const classes = columns.map(getCellClass);
  const renderCells = (cells: string[]) =>
    cells.map(
      (cell, index) => markup`<td class="${classes[index]}">${cell}</td>`,
    );
  const headers = columns.map(
    ({ header }, index) => markup`<th class="${classes[index]}">${header}</th>`,
  );

  const body: Markup[] = [];
  await forEachBatch(rows, job, batch =>
    body.push(...batch.map(cells => markup`<tr>${renderCells(cells)}</tr>\n`)),
  );

  return markup`
<section>
  ${title && markup`<h2>${title}</h2>`}
  <table>
    <thead><tr>${headers}</tr></thead>
    <tbody>${body}${totals && markup`<tr class="totals">${renderCells(totals)}</tr>`}</tbody>
  </table>
</section>`;
}
