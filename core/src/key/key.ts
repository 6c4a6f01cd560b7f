import { GROUPS, type Group } from '../vocabulary';
import {
  animalForms,
  bestOfEachSpecies,
  chanceOfMeeting,
  sharesOfSpecies,
  trackForms,
  type Form,
  type KeyPicture,
  type KeySpecies,
} from './forms';
import { likelihoodsOf, splitBy, type Contender } from './likelihood';
import { cluesIn, EASE, type Answers, type KeyQuestion } from './questions';
import { reasonsFor } from './reasons';
import { questionsFor } from './traits';

export type { Form, KeyPicture, KeySpecies } from './forms';
export * from './questions';
export * from './reasons';

export interface Ranking<Item, Picture> {
  /** Every species once, as its best form, the likeliest first. */
  matches: Form<Item, Picture>[];
  /** The questions that suit the answers so far, asked or not. */
  questions: KeyQuestion[];
  /** Undefined when no question that is left would help. */
  next: KeyQuestion | undefined;
  /** True when even the best matches go against too many of the answers. */
  nothingFits: boolean;
}

/** `month` runs from 1 to 12. */
export type Key<Item, Picture> = (answers: Answers, month?: number) => Ranking<Item, Picture>;

interface Path {
  /** Always asked first. */
  opening: KeyQuestion;
  questions: (answers: Answers, leader: Form | undefined) => KeyQuestion[];
}

/** The next question is chosen for this many of the best forms. */
const CONTENDERS = 60;
const LEAST_HELP_BITS = 0.005;
const FEWEST_CLUES_TO_DOUBT = 3;
const LEAST_AGREEMENT = 0.65;

function nothingFits(matches: Form[], answers: Answers): boolean {
  const given = cluesIn(answers).length;
  if (given < FEWEST_CLUES_TO_DOUBT) return matches.length === 0;
  return matches.slice(0, 3).every((form) => {
    const { fits, close, differs } = reasonsFor(form, answers);
    const agreed = fits.length + close.length / 2;
    return agreed < LEAST_AGREEMENT * (fits.length + close.length + differs.length);
  });
}

function createKey<Item extends KeySpecies, Picture extends KeyPicture>(
  forms: Form<Item, Picture>[],
  path: Path,
): Key<Item, Picture> {
  const table = likelihoodsOf(forms);
  const shares = sharesOfSpecies(forms);

  function scoresFor(answers: Answers, month: number | undefined): number[] {
    const scores = forms.map((form, index) => chanceOfMeeting(form, month) * shares[index]!);
    for (const clue of cluesIn(answers)) {
      const chances = table.get(clue)!;
      for (let index = 0; index < scores.length; index++) scores[index]! *= chances[index]!;
    }
    return scores;
  }

  function mostHelpful(open: KeyQuestion[], order: number[], scores: number[]) {
    const best = order.slice(0, CONTENDERS);
    const total = best.reduce((sum, index) => sum + scores[index]!, 0);
    const bySpecies = new Map<Item, Contender>();
    for (const index of best) {
      const { species } = forms[index]!;
      const share = scores[index]! / total;
      bySpecies.set(species, [...(bySpecies.get(species) ?? []), { index, share }]);
    }
    const contenders = [...bySpecies.values()];
    return open
      .map((question) => ({
        question,
        help: Math.sqrt(EASE[question]) * splitBy(question, contenders, table),
      }))
      .filter(({ help }) => help > LEAST_HELP_BITS)
      .sort((a, b) => b.help - a.help)[0]?.question;
  }

  return (answers, month) => {
    const scores = scoresFor(answers, month);
    const order = scores.map((_, index) => index);
    order.sort((a, b) => scores[b]! - scores[a]! || a - b);

    // A species is as likely as all its forms together.
    const totals = new Map<Item, number>();
    forms.forEach(({ species }, index) => {
      totals.set(species, (totals.get(species) ?? 0) + scores[index]!);
    });
    const matches = bestOfEachSpecies(order.map((index) => forms[index]!)).sort(
      (a, b) => totals.get(b.species)! - totals.get(a.species)!,
    );

    const questions = path.questions(answers, matches[0]);
    const open = questions.filter((question) => !answers[question]);
    const next = answers[path.opening] ? mostHelpful(open, order, scores) : path.opening;
    return { matches, questions, next, nothingFits: nothingFits(matches, answers) };
  };
}

const ASKED_OF_ALL = questionsFor('fish').filter((name) => questionsFor('bird').includes(name));

/** Those of the group that the child chose, and of the leader's once the answers point to it. */
function animalQuestions(answers: Answers, leader: Form | undefined): KeyQuestion[] {
  const isChosen = (group: Group) => answers.group?.includes(`group:${group}`);
  const hasLead = cluesIn(answers).length >= 2;
  const groups = GROUPS.filter(
    (group) => isChosen(group) || (hasLead && group === leader?.species.group),
  );
  return ['group', ...new Set([...ASKED_OF_ALL, ...groups.flatMap(questionsFor)])];
}

/** Ranks every species by a child's answers. No answer ever drops one. */
export const createAnimalKey = <Item extends KeySpecies, Picture extends KeyPicture>(
  species: readonly Item[],
  media: readonly Picture[],
) => createKey(animalForms(species, media), { opening: 'group', questions: animalQuestions });

/** Ranks every species that has a picture of its track. */
export const createTrackKey = <Item extends KeySpecies, Picture extends KeyPicture>(
  species: readonly Item[],
  media: readonly Picture[],
) =>
  createKey(trackForms(species, media), {
    opening: 'toes',
    questions: () => ['toes', 'claws', 'webbing', 'trackLength'],
  });
