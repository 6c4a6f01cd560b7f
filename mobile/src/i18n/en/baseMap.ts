export default {
  lines: {
    boundary: 'Boundary',
    area: 'Mitigation area',
    stream: 'Stream',
    roughRiver: 'River, roughly',
    lake: 'Lake',
    road: 'Road',
    border: 'State or country line',
    place: 'Named place',
  },
  nearestTown: '{{name}} is {{miles}} mi {{direction}}',
  directions: {
    n: 'north',
    ne: 'northeast',
    e: 'east',
    se: 'southeast',
    s: 'south',
    sw: 'southwest',
    w: 'west',
    nw: 'northwest',
  },
};
