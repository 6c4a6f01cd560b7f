import type { Group } from '../vocabulary';

// What a child can notice about an animal. A trait is written `question:answer`, such as
// `colour:brown`. An animal lists what a glimpse would show, the most noticeable first.

export interface Question {
  /** The groups that it is asked of. Left out, all of them. */
  groups?: readonly Group[];
  answers: readonly string[];
}

export const ANIMAL_QUESTIONS = {
  /** Nose to tail, from small to large: up to 8, 20, 35, 70, 140 and 220 cm, and beyond. */
  size: { answers: ['finger', 'hand', 'shoe', 'arm', 'desk', 'grownUp', 'horse'] },
  colour: {
    answers: [
      'brown',
      'tan',
      'rust',
      'grey',
      'black',
      'white',
      'silver',
      'green',
      'blue',
      'yellow',
      'orange',
      'red',
      'pink',
    ],
  },
  /** Stripes run along the body, and bands across it. */
  pattern: { answers: ['plain', 'spots', 'stripes', 'bands', 'mottled', 'patches'] },
  place: { answers: ['stream', 'pond', 'shore', 'reeds', 'trees', 'ground', 'sky'] },
  doing: {
    answers: [
      'swimming',
      'diving',
      'wading',
      'flying',
      'perching',
      'climbing',
      'walking',
      'hopping',
      'slithering',
      'resting',
    ],
  },

  fishShape: {
    groups: ['fish'],
    answers: ['trout', 'long', 'deep', 'minnow', 'sucker', 'bigHead'],
  },
  fishMark: {
    groups: ['fish'],
    answers: [
      'darkSpots',
      'paleSpots',
      'redSlash',
      'sideStripe',
      'whiteFinEdges',
      'orangeFins',
      'spinyFin',
      'bigScales',
      'bigMouth',
      'mouthBelow',
    ],
  },

  reptileShape: { groups: ['reptile'], answers: ['snake', 'lizard', 'turtle'] },
  reptileMark: {
    groups: ['reptile'],
    answers: [
      'rattle',
      'wideHead',
      'blotches',
      'backStripe',
      'redSides',
      'yellowBelly',
      'bluntTail',
      'blueTail',
      'shiny',
    ],
  },

  amphibianShape: {
    groups: ['amphibian'],
    answers: ['frog', 'toad', 'salamander', 'tadpole', 'eggs'],
  },
  amphibianMark: {
    groups: ['amphibian'],
    answers: [
      'warts',
      'backStripe',
      'eyeStripe',
      'toePads',
      'ringedSpots',
      'redBelly',
      'bigEardrum',
      'gills',
      'suckerMouth',
      'sideEyes',
      'goldFlecks',
      'whiteBelly',
      'blackDots',
      'swarm',
      'eggClump',
      'eggStrings',
    ],
  },

  mammalShape: {
    groups: ['mammal'],
    answers: ['deer', 'bear', 'dog', 'cat', 'weasel', 'round', 'squirrel'],
  },
  tail: { groups: ['mammal'], answers: ['flat', 'thin', 'thick', 'bushy', 'ringed', 'short'] },
  mammalMark: {
    groups: ['mammal'],
    answers: [
      'antlers',
      'bigEars',
      'mask',
      'hump',
      'quills',
      'paleRump',
      'whiteTail',
      'blackTailTip',
      'whiteChin',
      'orangeTeeth',
    ],
  },

  birdShape: {
    groups: ['bird'],
    answers: [
      'duck',
      'diver',
      'goose',
      'swan',
      'songbird',
      'round',
      'robin',
      'swallow',
      'hawk',
      'owl',
      'crow',
      'woodpecker',
      'heron',
      'shorebird',
      'gull',
      'kingfisher',
      'pelican',
      'chicken',
    ],
  },
  bill: { groups: ['bird'], answers: ['flat', 'hooked', 'spear', 'thin', 'short'] },
  billColour: {
    groups: ['bird'],
    answers: ['black', 'grey', 'white', 'blue', 'yellow', 'orange', 'red', 'pink'],
  },
  head: {
    groups: ['bird'],
    answers: ['brown', 'tan', 'rust', 'grey', 'black', 'white', 'green', 'blue', 'yellow', 'red'],
  },
  breast: {
    groups: ['bird'],
    answers: ['brown', 'tan', 'rust', 'grey', 'black', 'white', 'blue', 'yellow', 'orange'],
  },
  back: {
    groups: ['bird'],
    answers: ['brown', 'tan', 'rust', 'grey', 'black', 'white', 'green', 'blue', 'yellow'],
  },
  habit: {
    groups: ['bird'],
    answers: [
      'tipping',
      'under',
      'bobbing',
      'waiting',
      'running',
      'grazing',
      'circling',
      'hovering',
      'skimming',
      'pecking',
      'flitting',
      'hiding',
      'singing',
      'berries',
    ],
  },
  birdMark: {
    groups: ['bird'],
    answers: ['crest', 'mask', 'facePatch', 'neckRing', 'wingPatch', 'longTail'],
  },
} as const satisfies Record<string, Question>;

/** The questions that ask the colour of one part. */
export const COLOURED_PARTS = ['head', 'breast', 'back', 'billColour'] as const;

/** Set on a picture of a print. Its length is the picture's `trackSizeMm`. */
export const TRACK_QUESTIONS = {
  toes: { answers: ['hoof', 'four', 'five'] },
  claws: { answers: ['yes', 'no'] },
  webbing: { answers: ['yes', 'no'] },
} as const satisfies Record<string, Question>;

export const QUESTIONS = { ...ANIMAL_QUESTIONS, ...TRACK_QUESTIONS };

export type QuestionName = keyof typeof QUESTIONS;
export type Trait = {
  [Name in QuestionName]: `${Name}:${(typeof QUESTIONS)[Name]['answers'][number]}`;
}[QuestionName];

export const traitsOfQuestion = (name: QuestionName) =>
  QUESTIONS[name].answers.map((answer) => `${name}:${answer}` as Trait);

export const TRAITS = (Object.keys(QUESTIONS) as QuestionName[]).flatMap(traitsOfQuestion);

export const questionOf = (trait: Trait) => trait.slice(0, trait.indexOf(':')) as QuestionName;

/** The questions that suit an animal of this group. */
export function questionsFor(group: Group): QuestionName[] {
  return Object.entries<Question>(ANIMAL_QUESTIONS)
    .filter(([, { groups }]) => groups?.includes(group) ?? true)
    .map(([name]) => name as QuestionName);
}

/** A form, such as a hen, answers some questions for itself, and the rest as its species does. */
export function traitsOfForm(speciesTraits: Trait[], formTraits: Trait[]): Trait[] {
  const answered = new Set(formTraits.map(questionOf));
  // Another form's marks are what set it apart, so they are never taken over.
  const isShared = (trait: Trait) =>
    !answered.has(questionOf(trait)) && !questionOf(trait).endsWith('Mark');
  return [...formTraits, ...speciesTraits.filter(isShared)];
}
