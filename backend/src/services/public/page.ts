import { GROUPS, spellDate, spellObserver, type Group } from '@field-guide/core';
import { studentPageApi, type Feed } from '@field-guide/core/api/studentPage';
import { Markup, markup, type Piece } from '@field-guide/core/markup';

import type { PicturedFeed, PicturedLine } from './feed';
import { STYLE } from './style';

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

/** Its species is named beside it, so it needs no other text. */
function thumbnail({ picture }: PicturedLine) {
  if (!picture) return markup`<span class="picture"></span>`;
  const url = studentPageApi.picture.path.replace(':name', picture.name);
  return markup`<img class="picture" src="${url}" alt="" width="72" height="54" loading="lazy">`;
}

function pictureCredits(lines: PicturedLine[]) {
  const speciesByCredit = new Map<string, Set<string>>();
  for (const { species, picture } of lines) {
    if (!picture?.credit) continue;
    const named = speciesByCredit.get(picture.credit) ?? new Set();
    speciesByCredit.set(picture.credit, named.add(species));
  }
  const credits = [...speciesByCredit].map(
    ([credit, species]) => markup`<br>${[...species].join(', ')}: <bdi>${credit}</bdi>`,
  );
  return (
    lines.some(({ picture }) => picture) &&
    markup`<p class="note">The pictures are from the field guide, not from these sightings.${credits}</p>`
  );
}

function monthTable(months: Feed['months']) {
  const most = Math.max(...months.map(({ sightings }) => sightings));
  const rows = months.toReversed().map(({ month, sightings, species }) => {
    const percent = Math.ceil((100 * sightings) / most);
    return markup`
        <tr>
          <th scope="row">${spellDate(month)}</th>
          <td><div><svg aria-hidden="true"><rect width="${percent}%" height="100%" rx="3"/></svg><span>${figure(sightings)}</span></div></td>
          <td>${figure(species)}</td>
        </tr>`;
  });
  return markup`
    <section class="months" aria-labelledby="months">
      <h2 id="months">By month</h2>
      <table>
        <thead><tr><th scope="col">Month</th><th scope="col">Sightings</th><th scope="col">Species</th></tr></thead>
        <tbody>${rows}</tbody>
      </table>
      <p class="note">These are reports, not a census. More trips bring more sightings.</p>
    </section>`;
}

function listItem(line: PicturedLine) {
  const observer = spellObserver(line);
  return markup`
    <li>
      ${thumbnail(line)}
      <span class="species">${line.species} <span>× ${line.count}</span></span>
      <time datetime="${line.date}">${spellDate(line.date)}</time>
      <span class="place">${line.place ?? 'Place withheld'}</span>
      ${observer && markup`<bdi class="by">${observer}</bdi>`}
    </li>`;
}

function listing(feed: PicturedFeed, group?: Group, after?: string) {
  const { items, next, totals, sightingsByGroup, months } = feed;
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
    <div class="columns">
      ${!after && months.length > 0 && monthTable(months)}
      ${list}
    </div>
    ${pages.some(Boolean) && markup`<nav aria-label="Pages">${pages}</nav>`}
    <p class="note">To protect sensitive animals, their sightings show the month and no place. No sighting shows more than its student agreed to.</p>
    ${pictureCredits(items)}`;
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
  feed: PicturedFeed,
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
