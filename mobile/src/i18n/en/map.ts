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
  here: 'You are here',
  noRange: 'No range has been drawn yet.',
  notDownloaded: 'This map is not on this device yet. Connect to download it.',
  pretend: {
    offer: 'Far from Montana? The demo has a pretend position on the river.',
    use: 'Use the pretend position',
    on: 'Pretend position on the lower river, for the demo.',
    stop: 'Stop pretending',
  },
};
