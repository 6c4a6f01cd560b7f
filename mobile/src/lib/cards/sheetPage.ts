import { Markup, markup } from '@field-guide/core/markup';
import { renderSVG } from 'uqr';

export interface PrintedCard {
  name: string;
  /** Under the name, such as the class and the student's number. */
  details: string[];
  code: string;
  link: string;
}

const STYLE = new Markup(`
  @page { margin: 12mm }
  body { margin: 0; color: #000; background: #fff; font: 10pt/1.3 system-ui, sans-serif }
  article { display: inline-flex; box-sizing: border-box; width: 92mm; min-height: 58mm; padding: 3mm;
    flex-wrap: wrap; align-items: center; vertical-align: top; border: 1px dashed #777;
    break-inside: avoid; overflow-wrap: anywhere }
  svg { width: 34mm; height: 34mm }
  div { flex: 1; min-width: 0 }
  h2 { margin: 0; font-size: 16pt }
  p { margin: 0 }
  code { display: block; margin-top: 2mm; font: bold 14pt ui-monospace, monospace }
  small { width: 100% }`);

const cardOf = ({ name, details, code, link }: PrintedCard, steps: string) => markup`<article>
  ${new Markup(renderSVG(link, { ecc: 'M', border: 4 }))}
  <div><h2>${name}</h2>${details.map((detail) => markup`<p>${detail}</p>`)}<code>${code}</code></div>
  <small>${steps}</small>
</article>`;

/** A page of cards to cut out, which needs nothing from outside itself. */
export function sheetPageOf(title: string, steps: string, cards: PrintedCard[]): string {
  return markup`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head>
<body>${cards.map((card) => cardOf(card, steps))}</body>
</html>`.source;
}
