import contentFields from './contentFields';

export default {
  mend: 'Not saved yet. Mend the fields marked in red.',
  delete: 'Delete {{name}}',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage: 'It leaves every device at its next sync. This cannot be undone.',
  fields: contentFields,
  unknownField: 'A newer field',
  notices: {
    restored: 'Your unsaved changes are back in the form.',
    typedSince: 'What you changed while it was saving is not saved yet. Save again.',
    merged:
      'Not saved yet: another reviewer saved this first. Their changes are now in the form with yours. Check it and save again.',
    notDeleted:
      'Not deleted: another reviewer changed this after you opened it. Check their changes, then delete it again.',
    chosen: 'Not saved yet. Check the form and save.',
  },
  waitForFile: 'You can save once the file has been sent.',
  unfinished: 'Unfinished',
  discard: 'Discard changes to {{name}}',
  clash: {
    notice: 'Not saved yet: you and another reviewer both changed {{names}}.',
    compare: 'Compare and choose',
    title: 'You both changed this',
    theirs: 'The other reviewer saved',
    mine: 'You have',
    choices: { theirs: 'Keep theirs', mine: 'Keep mine', both: 'Keep both' },
    bothHint: '“Keep both” puts yours after theirs, for you to edit.',
    empty: '(nothing)',
    on: 'On',
    off: 'Off',
  },
};
