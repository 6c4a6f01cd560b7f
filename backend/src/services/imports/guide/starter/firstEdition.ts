import type { Species } from '@field-guide/core';

import { sha256 } from '../../../hash';

// The starter as the first release had it. That release kept no note of what staff took out, so on a
// server that loaded it, whatever it held and is gone now counts as taken out.

/** Only its drawings were credited so. */
export const FIRST_CREDIT = 'Model-drawn illustration';

export const FIRST_COLUMNS = [
  'aliases',
  'description',
  'localStatusNote',
  'climateNote',
  'climateSource',
  'rangePolygon',
  'gbifTaxonKey',
];

/** The start of the hash of each range, as it was stored. */
const FIRST_RANGES = {
  'Agelaius phoeniceus': 'c6ea3fc76ef5',
  'Aix sponsa': '3e6b86862715',
  'Alces alces': 'b99074f4bf1c',
  'Ambystoma macrodactylum': 'ce0c7719e292',
  'Anas platyrhynchos': 'f517988f5a0c',
  'Anaxyrus boreas': '7723bfeee801',
  'Ardea herodias': 'b57240da32e2',
  'Ascaphus montanus': 'eb47602ea59f',
  'Branta canadensis': 'be7e92f2458e',
  'Canis latrans': 'c48909bb1f41',
  'Castor canadensis': '19abf3db055b',
  'Catostomus macrocheilus': 'd387d68d67f7',
  'Cervus canadensis': '5feb055e38b7',
  'Charadrius vociferus': '7f07e334c430',
  'Charina bottae': '6e835e53ed26',
  'Chrysemys picta': '6e7bc520b181',
  'Cinclus mexicanus': '795af4d21bca',
  'Crotalus viridis': '398b98b64190',
  'Cygnus buccinator': '0f6d998e1578',
  'Esox lucius': '5bd63d59539f',
  'Haliaeetus leucocephalus': '085b7f0bb421',
  'Histrionicus histrionicus': '6b9516ff7648',
  'Lithobates pipiens': '80be75a758af',
  'Lontra canadensis': 'ebd25e14f34c',
  'Megaceryle alcyon': '917be4416e17',
  'Neogale vison': 'd06610a1b507',
  'Odocoileus virginianus': 'c000f838f2b0',
  'Oncorhynchus clarkii lewisi': 'd0181a06d0da',
  'Oncorhynchus mykiss': 'bfbb0d7ed664',
  'Ondatra zibethicus': '73566ecdcb6f',
  'Pandion haliaetus': '6c91c08e74ee',
  'Procyon lotor': '101a9238a9cc',
  'Prosopium williamsoni': '7164cb3b0d5e',
  'Pseudacris regilla': '33e68deedf85',
  'Ptychocheilus oregonensis': 'dc14f2aef1a4',
  'Rana luteiventris': '005cebfc1334',
  'Salvelinus confluentus': '382179a140e3',
  'Salvelinus fontinalis': '9a629f3cca5d',
  'Thamnophis elegans': 'e51b08623e79',
  'Thamnophis sirtalis': '46230acb02cf',
  'Ursus americanus': '22cbd0a4a8a9',
  'Ursus arctos': '9f5fea769518',
};

export const FIRST_SPECIES = Object.keys(FIRST_RANGES);

export function isFirstRange({ coordinates }: NonNullable<Species['rangePolygon']>): boolean {
  const hash = sha256(JSON.stringify(coordinates));
  return Object.values(FIRST_RANGES).some((start) => hash.startsWith(start));
}

/** It had one print of each mammal, which was a front foot but for these. */
const HIND_FOOTED = ['Castor canadensis', 'Lontra canadensis', 'Ondatra zibethicus'];

export const firstFootOf = (scientificName = '') =>
  HIND_FOOTED.includes(scientificName) ? 'hind' : 'front';
