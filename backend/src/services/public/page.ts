import { GROUPS, spellDate, spellObserver, type Group, type PublicLine } from '@field-guide/core';
import type { Feed } from '@field-guide/core/api/studentPage';

import { STYLE } from './style';

class Markup {
  constructor(readonly source: string) {}
}

type Piece = Markup | string | number | false | null | undefined | Piece[];

function sourceOf(piece: Piece): string {
  if (piece instanceof Markup) return piece.source;
  if (Array.isArray(piece)) return piece.map(sourceOf).join('');
  if (!piece && piece !== 0) return '';
  return String(piece).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** Everything put into this template is escaped, unless it came from the template itself. */
const markup = (strings: TemplateStringsArray, ...pieces: Piece[]) =>
  new Markup(String.raw({ raw: strings }, ...pieces.map(sourceOf)));

const GROUP_NAMES: Record<Group, string> = {
  fish: 'Fish',
  reptile: 'Reptiles',
  amphibian: 'Amphibians',
  mammal: 'Mammals',
  bird: 'Birds',
};

const figure = (count: number) => count.toLocaleString('en-US');

function link(label: string, query: Record<string, string | undefined>, isCurrent = false) {
  const given = Object.entries(query).filter((pair): pair is [string, string] => Boolean(pair[1]));
  const href = `?${new URLSearchParams(given)}`;
  return markup`<a href="${href}"${isCurrent && markup` aria-current="page"`}>${label}</a>`;
}

function listItem(line: PublicLine) {
  const observer = spellObserver(line);
  return markup`
    <li>
      <span class="species">${line.species} <span>× ${line.count}</span></span>
      <time datetime="${line.date}">${spellDate(line.date)}</time>
      <span class="place">${line.place ?? 'Place withheld'}</span>
      ${observer && markup`<bdi class="by">${observer}</bdi>`}
    </li>`;
}

function listing({ items, next, totals, sightingsByGroup }: Feed, group?: Group, after?: string) {
  const groupLink = (each: Group) =>
    link(`${GROUP_NAMES[each]} ${figure(sightingsByGroup[each])}`, { group: each }, each === group);
  const list =
    items.length > 0
      ? markup`<ul>${items.map(listItem)}</ul>`
      : markup`<p class="empty">No sightings here yet.</p>`;
  const pages = [
    after && link('Newest', { group }),
    next && link('Older sightings', { group, after: next }),
  ];
  return markup`
    <dl class="totals">
      <div><dt>${totals.sightings === 1 ? 'Sighting' : 'Sightings'}</dt><dd>${figure(totals.sightings)}</dd></div>
      <div><dt>Species</dt><dd>${figure(totals.species)}</dd></div>
      <div><dt>${totals.animals === 1 ? 'Animal' : 'Animals'}</dt><dd>${figure(totals.animals)}</dd></div>
    </dl>
    <nav aria-label="Animal groups">${link('All', {}, !group)}${GROUPS.map(groupLink)}</nav>
    ${list}
    ${pages.some(Boolean) && markup`<nav aria-label="Pages">${pages}</nav>`}
    <p class="note">To protect sensitive animals, their sightings show the month and no place. No sighting shows more than its student agreed to.</p>`;
}

const PAUSED = markup`<p class="empty">This page is being checked and will be back soon.</p>`;
const DEMO = markup`<p><strong>This is a demo. These sightings are made up.</strong></p>`;

function wholePage(content: Piece): string {
  return markup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <title>Student wildlife sightings</title>
  <link rel="icon" href="data:,">
  <style>${new Markup(STYLE)}</style>
</head>
<body>
  <main>
    <h1>Student wildlife sightings</h1>
    <p>Animals that students have seen along the streams, checked by natural resources staff.</p>
    ${content}
  </main>
</body>
</html>`.source;
}

export function renderStudentPage(
  feed: Feed,
  view: { group?: Group; after?: string; demo: boolean },
) {
  const content = feed.paused ? PAUSED : listing(feed, view.group, view.after);
  return wholePage([view.demo && DEMO, content]);
}

/** For an address with a group or a page that there is not. */
export function renderWrongAddress() {
  const groupLinks = GROUPS.map((group) => link(GROUP_NAMES[group], { group }));
  return wholePage(markup`
    <p class="empty">This address names a group or page that is not here. Choose one below.</p>
    <nav aria-label="Animal groups">${link('All', {})}${groupLinks}</nav>`);
}
