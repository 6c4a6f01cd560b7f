export default {
  none: 'No activities yet',
  noneChosen: 'Your teacher has not turned any on.',
  notDownloaded: 'Connect once to download the guide.',
  grades: 'Grades {{gradeBand}}',
  adopt: {
    none: 'Your class has not adopted an area yet',
    hint: 'A teacher chooses one on the Areas tab.',
    browse: 'See the areas',
  },
  tally: {
    summary: '{{date}} · {{animals}} counted · saved as you go',
    wrong: 'Not saved, so it stays at {{tally}}. Type a whole number from 0 to {{most}}.',
    none: 'No species to count',
  },
  scavenger: {
    progress: '{{found}} of {{total}} found',
    clear: 'Start again',
    clearTitle: 'Clear all your ticks?',
  },
  quiz: {
    tooFew: 'Not enough species yet',
    needs: {
      tracks: 'This quiz needs at least four animals with a track picture.',
      names:
        'This quiz needs at least four animals with a recording of their name in this language.',
    },
    language: 'Language',
    listen: 'Play the name',
    track: 'The track to identify',
    progress: 'Question {{number}} of {{total}}',
    right: 'Right! It is the {{name}}.',
    wrong: 'Not this time. It is the {{name}}.',
    next: 'Next question',
    finish: 'See my score',
    score: 'You got {{score}} of {{total}}',
    saved: 'Your result is saved.',
    again: 'Play again',
    past: 'Your last results',
    result: '{{score}} of {{total}}',
  },
};
