export default {
  slots: {
    nameSalish: 'Salish name',
    nameKootenai: 'Kootenai name',
    salish: 'Salish place name',
    english: 'English translation',
  },
  listen: 'Listen',
  unkept: 'Recorded, but not kept. It is sent once you keep it.',
  refused: 'This take was not sent. {{message}}',
  spellingRefused:
    'The recording is on the server, but its spelling is not on the page. {{message}}',
  theirs: 'Theirs: {{text}}',
  mine: 'Yours: {{text}}',
  useMine: 'Use my spelling',
  keepTheirs: 'Keep their spelling',
  save: 'Save as a file',
  discard: 'Discard the take',
  discardTitle: 'Discard this take?',
  discardMessage: 'The server does not have it, so it will be gone unless you save it as a file.',
  discardUploaded: 'The recording stays on the server. Only the copy on this device goes.',
};
