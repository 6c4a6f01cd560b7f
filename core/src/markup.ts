export class Markup {
  constructor(readonly source: string) {}
}

export type Piece = Markup | string | number | false | null | undefined | Piece[];

function sourceOf(piece: Piece): string {
  if (piece instanceof Markup) return piece.source;
  if (Array.isArray(piece)) return piece.map(sourceOf).join('');
  if (!piece && piece !== 0) return '';
  return String(piece).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** HTML or XML. Everything put into it is escaped, unless it came from this template itself. */
export const markup = (strings: TemplateStringsArray, ...pieces: Piece[]) =>
  new Markup(String.raw({ raw: strings }, ...pieces.map(sourceOf)));
