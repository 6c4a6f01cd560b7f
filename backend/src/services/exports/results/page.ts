import { markup } from '@field-guide/core/markup';
import { shadeOf } from '@field-guide/core/results/model';
import type { Results } from '@field-guide/core/schemas/results';

import { drawMap, SHADES, type Ground } from './drawMap';
import { MONTHS, NOT_A_CENSUS, tablesOf, type Table } from './tables';

const PAGE_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

const STYLE = markup`<style>
  @page { margin: 14mm }
  body { font: 13px/1.4 system-ui, sans-serif; color: #111827; background: #fff; max-width: 760px;
    margin: 24px auto; padding: 0 16px; print-color-adjust: exact; -webkit-print-color-adjust: exact }
  h1 { font-size: 24px; margin: 0 }
  h2 { font-size: 15px; margin: 22px 0 4px; color: #006f71; break-after: avoid }
  p { margin: 4px 0; overflow-wrap: anywhere }
  .note, figcaption, thead { color: #5b6370; font-size: 11px }
  dl { display: flex; flex-wrap: wrap; gap: 8px 40px; margin: 14px 0; padding: 10px 0;
    border-block: 1px solid #e5e7eb }
  dl div { display: flex; flex-direction: column-reverse }
  dd { margin: 0; font-size: 24px; font-weight: 600 }
  figure { margin: 14px 0 0; break-inside: avoid }
  svg { width: 100%; border: 1px solid #e5e7eb; border-radius: 8px; background: #f9fafb }
  svg text { font-size: 11px; text-anchor: middle }
  svg .name { paint-order: stroke; stroke: #fff; stroke-width: 3px; font-weight: 600 }
  rect { stroke: #006f71; stroke-width: 0.5; fill-opacity: 0.8 }
  path { fill: none; stroke: #858d9a }
  .water { stroke: #3b82c4 }
  .boundary { stroke-dasharray: 6 3 }
  .area { stroke: #047857; stroke-width: 1.5 }
  section { overflow-x: auto }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
  tr { break-inside: avoid }
  th, td { padding: 3px 4px; border-bottom: 1px solid #e5e7eb; text-align: left }
  th { font-weight: 500; vertical-align: bottom }
  .number { text-align: right }
  .month { text-align: center; width: 26px; padding-inline: 2px }
  .shade1 { background: #e0f5f5; fill: #e0f5f5 }
  .shade2 { background: #a5dfdf; fill: #a5dfdf }
  .shade3 { background: #5cc0c1; fill: #5cc0c1 }
</style>`;

function drawTable({ title, columns, rows }: Table, note = '') {
  if (rows.length === 0) return null;
  const isMonth = (index: number) => MONTHS.includes(columns[index]!);
  const kinds = columns.map((_, index) => {
    if (isMonth(index)) return 'month';
    return rows.some((row) => typeof row[index] === 'number') ? 'number' : 'words';
  });
  function drawRow(row: Table['rows'][number]) {
    const most = Math.max(...row.filter((_, index) => isMonth(index)).map(Number));
    const cells = row.map((cell, index) =>
      isMonth(index)
        ? markup`<td class="month shade${shadeOf(Number(cell), most, SHADES)}">${cell || ''}</td>`
        : markup`<td class="${kinds[index]}">${cell}</td>`,
    );
    return markup`<tr>${cells}</tr>\n`;
  }
  const headings = columns.map((name, index) => markup`<th class="${kinds[index]}">${name}</th>`);
  return markup`<section><h2>${title}</h2>${note && markup`<p class="note">${note}</p>`}
    <table><thead><tr>${headings}</tr></thead><tbody>${rows.map(drawRow)}</tbody></table></section>`;
}

/** One file with no script and nothing to fetch. `caption` says which reports it holds. */
export function drawPage(results: Results, caption: string, ground: Ground): string {
  const tables = tablesOf(results);
  const { share } = results.climate;
  const headline = Object.entries({
    Reports: results.reports,
    Species: results.speciesFound,
    Trips: results.trips,
    ...(share && { 'Climate-sensitive': `${share.percent}%` }),
  });
  const shareNote = share
    ? `${share.sensitive} of the ${share.rated} rated species found are highly or moderately sensitive.`
    : '';
  return markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${PAGE_POLICY}">
<title>Results</title>${STYLE}</head>
<body><main><h1>Results</h1><p>${caption}</p>
<dl>${headline.map(([name, value]) => markup`<div><dt>${name}</dt><dd>${value}</dd></div>`)}</dl>
<p>${NOT_A_CENSUS}</p>
${results.reports > 0 && drawMap(results.map, ground)}
${drawTable(tables.species, 'Reports in each month, of all years together.')}
${drawTable(tables.years, 'More trips bring more reports, so compare the trips too.')}
${drawTable(tables.climate, shareNote)}
${drawTable(tables.water, 'Readings from all of these dates are mixed.')}
${drawTable(tables.trips)}
${drawTable(tables.tallies, 'Tallies are not reviewed. A class mostly counts the same animals.')}
</main></body></html>`.source;
}
