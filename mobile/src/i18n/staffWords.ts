import i18next from 'i18next';

import './index';
import cards from './en/cards';
import confirming from './en/confirming';
import imports from './en/imports';
import names from './en/names';
import naming from './en/naming';
import results from './en/results';
import review from './en/review';
import staff from './en/staff';

/** These come with the staff's screens, so no screen of a student's may use them. */
export const staffEnglish = {
  cards,
  confirming,
  imports,
  names,
  naming,
  results,
  review,
  staff,
};

i18next.addResourceBundle('en', 'translation', staffEnglish);
