import {
  questionOf,
  questionsFor,
  TRACK_QUESTIONS,
  type QuestionName,
  type Trait,
} from '../key/traits';
import type { Group, MediaKind } from '../vocabulary';

/** A photo can answer for a form of its animal, a track for a print, and a recording for nothing. */
export function questionsForMedia(kind: MediaKind, subject: Group | 'area'): QuestionName[] {
  if (kind === 'track') return Object.keys(TRACK_QUESTIONS) as QuestionName[];
  return kind === 'photo' && subject !== 'area' ? questionsFor(subject) : [];
}

export function unsuitedTraits(traits: Trait[], questions: QuestionName[]): Trait[] {
  return traits.filter((trait) => !questions.includes(questionOf(trait)));
}
