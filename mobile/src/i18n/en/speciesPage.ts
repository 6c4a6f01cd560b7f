export default {
  notKnown: 'Not added yet',
  climateRisk: 'Climate risk',
  voice: 'Voice',
  photo: {
    choices: 'Pictures',
    numbered: 'Picture {{number}}',
    open: 'Open full screen',
    enlarge: 'Enlarge the picture',
  },
  marks: { hide: 'Hide the labels', show: 'Show the labels', spoken: 'Look for: {{labels}}' },
  length: {
    label: 'Length',
    inches: '{{inches}}\u00A0in ({{cm}}\u00A0cm)',
    feet: '{{feet}}\u00A0ft ({{cm}}\u00A0cm)',
    about: 'Size: An adult is about {{length}} from nose to tail.',
  },
  months: {
    title: 'Months here',
    allYear: 'All year',
    stay: '{{first}} to {{last}}',
    here: 'You could meet it now, in {{month}}.',
    away: 'You are not likely to meet it in {{month}}.',
    none: 'Its months have not been added yet.',
  },
  abundance: {
    common: 'It is common here.',
    uncommon: 'It is not common here.',
    rare: 'It is rare here.',
  },
  abundanceInSeason: {
    common: 'In its months, it is common here.',
    uncommon: 'Even in its months, it is not common here.',
    rare: 'Even in its months, it is rare here.',
  },
  origin: {
    label: 'Origin',
    native: 'Native',
    introduced: 'Introduced',
    invasive: 'Invasive',
    meaning: {
      native: 'Native: It lives here naturally.',
      introduced: 'Introduced: People brought it from somewhere else.',
      invasive: 'Invasive: It came from somewhere else, and it harms native animals.',
    },
  },
  local: {
    label: 'Status here',
    worldwide: 'Status worldwide',
    tag: '{{status}} here',
    secure: 'Doing well',
    concern: 'At risk',
    threatened: 'Threatened',
    endangered: 'Endangered',
    meaning: {
      secure: 'Doing well here: It is not known to be in trouble.',
      concern: 'At risk here: Biologists are watching it, because it is scarce or losing ground.',
      threatened: 'Threatened here: Without help it could become endangered.',
      endangered: 'Endangered here: It could die out.',
    },
  },
  lookAlikes: {
    title: 'Look-alikes',
    tap: 'Compare',
    compare: 'Which one was it?',
    open: 'Go to {{name}}',
    outside: '{{name}} (not in this guide):',
  },
  trackParts: { front: 'Front foot', hind: 'Hind foot', trail: 'Trail' },
  pets: {
    compare: 'A pet, to compare',
    dog: {
      name: 'Dog',
      caption:
        'A pet dog’s toes spread out, with thick, blunt claws. Dogs come in all sizes. Their trails wander, loop and double back.',
    },
    cat: {
      name: 'House cat',
      caption:
        'A house cat’s print is small and round, with four toes and no claw marks. It is not much wider than a quarter.',
    },
  },
  allTracks: {
    prints: 'Prints',
    trails: 'Trails',
    trailsHint: 'Step back, and look at the pattern that the prints make.',
  },
  sources: {
    title: 'Sources',
    pictures: 'Pictures: {{credits}}',
    climate: 'Climate rating: {{source}}',
  },
  list: {
    asGrid: 'Show as pictures',
    asRows: 'Show as a list',
    hereNow: 'Here this month',
    found: {
      name: 'Names that match',
      nearSpelling: 'Near spellings: these may be other animals',
      description: 'Animals that fit your words',
    },
    hidden_one: 'A filter hides {{count}} match.',
    hidden_other: 'A filter hides {{count}} matches.',
    unhide: 'Clear the filters',
  },
};
