export default {
  language: 'Language',
  languages: { salish: 'Salish', english: 'English' },
  placeName: { salish: 'Salish place name', english: 'English translation' },
  ofSpeaker: '{{language}}, speaker {{number}}',
  play: 'Play',
  stop: 'Stop',
  playNamed: 'Play: {{name}}',
  stopNamed: 'Stop: {{name}}',
  unplayable: 'The recording could not be played. Check the connection, or replace the file.',
};
