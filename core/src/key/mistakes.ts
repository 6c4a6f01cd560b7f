import { cluesOfQuestion, type Clue, type KeyQuestion } from './questions';
import { COLOURED_PARTS } from './traits';

// How children misjudge an animal. A weight says how often the second thing is said of an animal
// that has the first, where the right answer weighs 1.

type Mistake = [truth: Clue, said: Clue, weight: number];

const TAKEN_FOR: Mistake[] = [
  ['amphibianShape:tadpole', 'group:fish', 0.5],
  ['amphibianShape:tadpole', 'fishShape:bigHead', 1],
  ['amphibianShape:tadpole', 'fishShape:minnow', 0.6],
  ['amphibianShape:eggs', 'group:fish', 0.15],
  ['amphibianShape:salamander', 'group:reptile', 0.6],
  ['amphibianShape:salamander', 'reptileShape:lizard', 1],
  ['amphibianShape:frog', 'group:reptile', 0.1],
  ['amphibianShape:toad', 'group:reptile', 0.15],
  ['amphibianMark:suckerMouth', 'fishMark:mouthBelow', 1],
  ['amphibianMark:backStripe', 'reptileMark:backStripe', 1],
  ['reptileShape:lizard', 'group:amphibian', 0.2],
  ['reptileShape:lizard', 'amphibianShape:salamander', 1],
  ['reptileShape:turtle', 'group:amphibian', 0.3],
  ['reptileMark:backStripe', 'amphibianMark:backStripe', 1],
  ['fishShape:bigHead', 'group:amphibian', 0.1],
  ['fishShape:bigHead', 'amphibianShape:tadpole', 1],

  ['fishShape:trout', 'fishShape:minnow', 0.15],
  // A child reaches for the kind that they know best.
  ['birdShape:diver', 'birdShape:duck', 1],
  ['birdShape:diver', 'birdShape:goose', 0.3],
  ['birdShape:swan', 'birdShape:goose', 0.4],
  ['birdShape:pelican', 'birdShape:swan', 0.4],
  ['birdShape:pelican', 'birdShape:goose', 0.2],
  ['birdShape:kingfisher', 'birdShape:woodpecker', 0.4],
  ['birdShape:kingfisher', 'birdShape:songbird', 0.3],
  ['birdShape:kingfisher', 'birdShape:crow', 0.3],
  ['birdShape:swallow', 'birdShape:songbird', 0.5],
  ['birdShape:robin', 'birdShape:songbird', 0.6],
  ['birdShape:round', 'birdShape:songbird', 0.6],
  ['birdShape:songbird', 'birdShape:round', 0.4],
  ['birdShape:songbird', 'birdShape:robin', 0.3],
  ['birdShape:duck', 'birdShape:diver', 0.15],
  ['pattern:bands', 'pattern:stripes', 0.5],
  ['pattern:stripes', 'pattern:bands', 0.15],
  // Fine markings vanish at a distance.
  ['pattern:mottled', 'pattern:plain', 0.3],
  ['pattern:spots', 'pattern:plain', 0.1],
  ['pattern:patches', 'pattern:plain', 0.15],
  ['colour:rust', 'colour:brown', 0.7],
  ['colour:rust', 'colour:red', 0.5],
  ['colour:rust', 'colour:orange', 0.5],
  ['colour:tan', 'colour:brown', 0.7],
  ['colour:silver', 'colour:grey', 0.7],
  ['colour:brown', 'colour:tan', 0.25],
  ['colour:brown', 'colour:rust', 0.15],
  ['colour:brown', 'colour:black', 0.15],
  ['colour:black', 'colour:brown', 0.15],
  ['colour:grey', 'colour:silver', 0.15],
  ['colour:red', 'colour:rust', 0.15],
  ['colour:orange', 'colour:rust', 0.25],
  // A bird does more than the thing that it is known for.
  ['habit:circling', 'habit:waiting', 0.5],
  ['habit:hovering', 'habit:waiting', 0.6],
  ['habit:hovering', 'habit:circling', 0.4],
  ['habit:skimming', 'habit:circling', 0.4],
  ['habit:bobbing', 'habit:under', 0.4],
  ['habit:bobbing', 'habit:running', 0.4],
  ['habit:tipping', 'habit:grazing', 0.3],
  ['habit:grazing', 'habit:tipping', 0.6],
  ['habit:tipping', 'habit:under', 0.2],
  ['habit:running', 'habit:grazing', 0.3],
  ['habit:running', 'habit:berries', 0.2],
  ['habit:hiding', 'habit:singing', 0.6],
  ['habit:hiding', 'habit:flitting', 0.4],
  ['habit:flitting', 'habit:singing', 0.6],
  ['habit:singing', 'habit:hiding', 0.3],
  ['habit:berries', 'habit:flitting', 0.4],
  ['amphibianMark:goldFlecks', 'amphibianMark:blackDots', 0.2],
  // A print often lacks the small toe, the claws or the web.
  ['toes:five', 'toes:four', 0.3],
  ['toes:four', 'toes:five', 0.08],
  ['claws:yes', 'claws:no', 0.2],
  ['webbing:yes', 'webbing:no', 0.35],
];

const ALIKE: Mistake[] = [
  ['colour:brown', 'colour:grey', 0.2],
  ['colour:tan', 'colour:grey', 0.2],
  ['colour:tan', 'colour:yellow', 0.2],
  ['colour:tan', 'colour:rust', 0.15],
  ['colour:tan', 'colour:white', 0.1],
  ['colour:grey', 'colour:black', 0.2],
  ['colour:grey', 'colour:blue', 0.15],
  ['colour:grey', 'colour:white', 0.1],
  ['colour:silver', 'colour:white', 0.2],
  ['colour:green', 'colour:brown', 0.1],
  ['colour:red', 'colour:orange', 0.3],
  ['colour:red', 'colour:pink', 0.3],
  ['colour:yellow', 'colour:orange', 0.2],
  ['pattern:spots', 'pattern:mottled', 0.4],
  ['pattern:spots', 'pattern:patches', 0.2],
  ['pattern:mottled', 'pattern:patches', 0.2],
  ['place:stream', 'place:pond', 0.25],
  ['place:stream', 'place:shore', 0.2],
  ['place:pond', 'place:shore', 0.2],
  ['place:pond', 'place:reeds', 0.25],
  ['place:shore', 'place:reeds', 0.2],
  ['place:shore', 'place:ground', 0.3],
  ['place:trees', 'place:ground', 0.15],
  ['doing:swimming', 'doing:diving', 0.25],
  ['doing:wading', 'doing:walking', 0.3],
  ['doing:perching', 'doing:resting', 0.4],
  ['doing:perching', 'doing:flying', 0.25],
  ['doing:walking', 'doing:resting', 0.2],
  ['fishShape:trout', 'fishShape:long', 0.2],
  ['fishShape:sucker', 'fishShape:long', 0.2],
  ['fishShape:sucker', 'fishShape:trout', 0.15],
  ['fishMark:darkSpots', 'fishMark:paleSpots', 0.1],
  ['amphibianShape:frog', 'amphibianShape:toad', 0.35],
  ['amphibianMark:eggClump', 'amphibianMark:eggStrings', 0.1],
  ['mammalShape:weasel', 'mammalShape:round', 0.2],
  ['mammalShape:weasel', 'mammalShape:squirrel', 0.15],
  ['mammalShape:round', 'mammalShape:squirrel', 0.15],
  ['mammalShape:dog', 'mammalShape:cat', 0.1],
  ['tail:thick', 'tail:bushy', 0.25],
  ['tail:thick', 'tail:thin', 0.2],
  ['tail:thick', 'tail:flat', 0.15],
  ['tail:ringed', 'tail:bushy', 0.3],
  ['mammalMark:paleRump', 'mammalMark:whiteTail', 0.3],
  ['birdShape:duck', 'birdShape:goose', 0.2],
  ['birdShape:heron', 'birdShape:shorebird', 0.15],
  ['birdShape:hawk', 'birdShape:owl', 0.1],
  ['birdShape:hawk', 'birdShape:crow', 0.1],
  ['birdShape:hawk', 'birdShape:gull', 0.1],
  ['birdShape:robin', 'birdShape:crow', 0.2],
  ['birdShape:songbird', 'birdShape:shorebird', 0.1],
  ['birdShape:songbird', 'birdShape:woodpecker', 0.1],
  ['bill:spear', 'bill:thin', 0.3],
  ['bill:short', 'bill:thin', 0.3],
  ['head:green', 'head:black', 0.3],
  ['birdMark:mask', 'birdMark:facePatch', 0.3],
];

/** The weight of an answer that is one step off, then two. */
const STEPS_OFF = [0.35, 0.04];

function misjudgedSteps(question: KeyQuestion): Mistake[] {
  const steps = cluesOfQuestion(question);
  return steps.flatMap((truth, at) =>
    STEPS_OFF.flatMap((weight, gap): Mistake[] => {
      const said = steps[at + gap + 1];
      return said ? [[truth, said, weight]] : [];
    }),
  );
}

const bothWays = [...ALIKE, ...misjudgedSteps('size'), ...misjudgedSteps('trackLength')].flatMap(
  ([one, other, weight]): Mistake[] => [
    [one, other, weight],
    [other, one, weight],
  ],
);

const anywhere = [...TAKEN_FOR, ...bothWays];

/** The colour of one part is misjudged as that of the whole animal is. */
function misjudgedColours(part: KeyQuestion): Mistake[] {
  const ofPart = (clue: Clue) =>
    cluesOfQuestion(part).find((each) => each === clue.replace('colour:', `${part}:`));
  return anywhere.flatMap(([truth, said, weight]): Mistake[] => {
    const [partTruth, partSaid] = [ofPart(truth), ofPart(said)];
    return partTruth && partSaid ? [[partTruth, partSaid, weight]] : [];
  });
}

const mistakes = [...anywhere, ...COLOURED_PARTS.flatMap(misjudgedColours)];
const mistakesByTruth = new Map<Clue, Map<Clue, number>>();
for (const [truth, said, weight] of mistakes) {
  mistakesByTruth.set(truth, (mistakesByTruth.get(truth) ?? new Map()).set(said, weight));
}

const NONE = new Map<Clue, number>();

/** What may be said by mistake of an animal with this trait, each with its weight. */
export const mistakesAbout = (truth: Clue): ReadonlyMap<Clue, number> =>
  mistakesByTruth.get(truth) ?? NONE;

/** Whether it is a usual mistake to say this of an animal with these traits. */
export const isCloseTo = (truths: readonly Clue[], said: Clue) =>
  truths.some((truth) => (mistakesAbout(truth).get(said) ?? 0) >= 0.2);

/** The share of answers that have nothing to do with the animal. */
export const slipRate = (question: KeyQuestion) => (question === 'group' ? 0.04 : 0.19);
