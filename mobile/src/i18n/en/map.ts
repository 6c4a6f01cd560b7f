import base from './baseMap';

export default {
  base,
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  fullScreen: 'Show the map full screen',
  pinAtCentre: 'Put the pin in the middle of the map',
  miles: '{{length}} mi',
  feet: '{{length}} ft',
  view: 'Map view',
  views: { reservation: 'Reservation', whole: 'Whole range' },
  rangeOf: 'Range map: {{name}}',
  range: 'Range',
  records: 'Records:',
  here: 'You are here',
  covers: 'The range covers the middle of the reservation',
  misses: 'The range does not cover the middle of the reservation',
  noRange: 'No range has been drawn yet.',
  noRecords: 'No records yet. Approved sightings will shade this map.',
  notDownloaded: 'This map is not on this device yet. Connect to download it.',
  recordCount:
    'Records: {{total}}, with {{near}} on or near the reservation. Tap a square for its count.',
  cell_one: '1 record in this square.',
  cell_other: '{{count}} records in this square.',
  pretend: {
    offer: 'Far from Montana? The demo has a pretend position on the river.',
    use: 'Use the pretend position',
    on: 'Pretend position on the lower river, for the demo.',
    stop: 'Stop pretending',
  },
};
