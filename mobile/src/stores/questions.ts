import { create } from 'zustand';

import { toastError } from './toasts';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type OpenQuestion = Question & { answer: (yes: boolean) => void };

export const useQuestionStore = create<{ question: OpenQuestion | null }>(() => ({
  question: null,
}));

/** Asks and awaits a yes or no. The platform's own alert does nothing on the web. */
export function ask(question: Question): Promise<boolean> {
  useQuestionStore.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useQuestionStore.setState({ question: null });
      resolve(yes);
    };
    useQuestionStore.setState({ question: { ...question, answer } });
  });
}

/** Asks first, then does the work, and shows why if it fails. */
export async function askThen(question: Question, work: () => Promise<unknown>): Promise<void> {
  if (await ask(question)) await work().catch(toastError);
}
