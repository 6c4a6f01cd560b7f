import { create } from 'zustand';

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
