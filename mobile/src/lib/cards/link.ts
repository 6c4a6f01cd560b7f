import { create } from 'zustand';

export type CardTarget = 'web' | 'phone';

export interface CardLink {
  code: string;
  /** Only a link to the phone app names it. The web app has its own server. */
  server: string | null;
}

/** The code is in the fragment, which no browser sends, so it reaches no log. */
export function cardLinkOf(target: CardTarget, server: string, code: string): string {
  if (target === 'web') return `${server}/app/#card=${code}`;
  return `fieldguide:///#${new URLSearchParams({ card: code, server })}`;
}

/** The card whose link was opened, until the app has dealt with it. */
export const useOpenedCard = create<{ link: CardLink | null }>(() => ({ link: null }));

/** Tells whether the URL was a card's. */
export function takeCardLink(url: string): boolean {
  const fragment = new URLSearchParams(url.split('#')[1] ?? '');
  const code = fragment.get('card');
  if (code) useOpenedCard.setState({ link: { code, server: fragment.get('server') } });
  return Boolean(code);
}
