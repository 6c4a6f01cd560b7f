import { randomUUID } from 'node:crypto';

import { localDate } from '@field-guide/core';
import { markup } from '@field-guide/core/markup';
import type { ExportRequest, Licence } from '@field-guide/core/schemas/exports';

import type { Context } from '../../context';

/** GBIF knows a licence by its address. */
const LICENCE_LINKS: Record<Licence, { url: string; name: string }> = {
  cc0: {
    url: 'http://creativecommons.org/publicdomain/zero/1.0/legalcode',
    name: 'Public Domain (CC0 1.0)',
  },
  'cc-by': {
    url: 'http://creativecommons.org/licenses/by/4.0/legalcode',
    name: 'Creative Commons Attribution (CC-BY) 4.0 License',
  },
  'cc-by-nc': {
    url: 'http://creativecommons.org/licenses/by-nc/4.0/legalcode',
    name: 'Creative Commons Attribution Non Commercial (CC-BY-NC) 4.0 License',
  },
};

const ABOUT =
  'Sightings of streamside animals, reported with a school field guide and each approved by a reviewer. They are reports and not a census: a missing record is no sign of absence.';

const ABOUT_PRECISION = {
  generalised:
    'Each place is the centre of a square. Some records have a wider square and only a month. No observer is named.',
  exact: 'Places and times are exact, and notes are as children typed them.',
};

const DEMO = 'This is a demo. These sightings are made up.';

function rights({ precision, licence }: ExportRequest) {
  if (precision === 'exact' || !licence) return 'For the department only. Do not publish.';
  const { url, name } = LICENCE_LINKS[licence];
  return markup`These data are released under <ulink url="${url}"><citetitle>${name}</citetitle></ulink>.`;
}

/** The archive's description, in the GBIF Metadata Profile 1.1, which fixes the elements' order. */
export function emlOf({ now, settings, demo }: Context, request: ExportRequest): string {
  const party = markup`
      <organizationName>${request.publisher}</organizationName>
      <electronicMailAddress>${request.contactEmail}</electronicMailAddress>
    `;
  const about = [...(demo ? [DEMO] : []), ABOUT, ABOUT_PRECISION[request.precision]];
  return markup`<?xml version="1.0" encoding="UTF-8"?>
<eml:eml xmlns:eml="eml://ecoinformatics.org/eml-2.1.1"
  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
  xsi:schemaLocation="eml://ecoinformatics.org/eml-2.1.1 http://rs.gbif.org/schema/eml-gbif-profile/1.1/eml.xsd"
  packageId="${randomUUID()}" system="http://gbif.org" scope="system" xml:lang="en">
  <dataset>
    <title>${request.title}</title>
    <creator>${party}</creator>
    <metadataProvider>${party}</metadataProvider>
    <pubDate>${localDate(now(), settings.timeZone)}</pubDate>
    <language>en</language>
    <abstract><para>${about.join(' ')}</para></abstract>
    <keywordSet>
      <keyword>Occurrence</keyword>
      <keywordThesaurus>GBIF Dataset Type Vocabulary: http://rs.gbif.org/vocabulary/gbif/dataset_type.xml</keywordThesaurus>
    </keywordSet>
    <intellectualRights><para>${rights(request)}</para></intellectualRights>
    <contact>${party}</contact>
  </dataset>
</eml:eml>
`.source;
}
