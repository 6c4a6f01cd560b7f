import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import accounts from './en/accounts';
import activities from './en/activities';
import areas from './en/areas';
import classes from './en/classes';
import climate from './en/climate';
import common from './en/common';
import errorLog from './en/errorLog';
import journal from './en/journal';
import key from './en/key';
import map from './en/map';
import mine from './en/mine';
import ranges from './en/ranges';
import recordings from './en/recordings';
import records from './en/records';
import settings from './en/settings';
import report from './en/report';
import sightings from './en/sightings';
import species from './en/species';
import speciesPage from './en/speciesPage';
import sync from './en/sync';
import takes from './en/takes';
import work from './en/work';
import type { staffEnglish } from './staffWords';

const english = {
  accounts,
  activities,
  areas,
  classes,
  climate,
  common,
  errorLog,
  work,
  journal,
  key,
  map,
  mine,
  ranges,
  recordings,
  records,
  settings,
  report,
  sightings,
  species,
  speciesPage,
  sync,
  takes,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english & typeof staffEnglish };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it shows, and users' text must never be read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
