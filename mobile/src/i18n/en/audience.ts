export default {
  label: 'Audience',
  needed: 'Choose who may have this.',
  choices: { draft: 'Draft', confirmed: 'Confirmed', everyone: 'Everyone' },
  hint: 'Draft is for reviewers only. Confirmed adds confirmed teachers and their students. Everyone is anyone who signs in, and anyone can sign in as a teacher.',
  who: { draft: 'Draft: reviewers only', confirmed: 'Confirmed classes', everyone: 'Everyone' },
  months: 'Months in which it may be shown',
  monthsHint: 'With none chosen, it is shown all year.',
  allYear: 'All year',
  summary: '{{who}} · {{when}}',
};
