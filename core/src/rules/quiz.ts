import { LIMITS } from '../limits';

const QUESTIONS = 10;

export interface QuizQuestion<Subject> {
  answer: Subject;
  choices: Subject[];
}

function shuffled<Item>(items: Item[], random: () => number): Item[] {
  return items
    .map((item) => ({ item, order: random() }))
    .sort((a, b) => a.order - b.order)
    .map(({ item }) => item);
}

/** Up to ten questions, each with four different names to choose from; none if there are too few. */
export function makeQuiz<Subject extends { name: string }>(
  eligible: Subject[],
  random: () => number = Math.random,
): QuizQuestion<Subject>[] {
  const subjects = [...new Map(eligible.map((subject) => [subject.name, subject])).values()];
  if (subjects.length < LIMITS.quizChoices) return [];
  return shuffled(subjects, random)
    .slice(0, QUESTIONS)
    .map((answer) => {
      const others = shuffled(subjects, random).filter((subject) => subject !== answer);
      const choices = [answer, ...others.slice(0, LIMITS.quizChoices - 1)];
      return { answer, choices: shuffled(choices, random) };
    });
}
