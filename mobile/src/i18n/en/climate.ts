export default {
  causes: {
    warmWater: 'Warmer water',
    lowFlow: 'Low summer flow',
    lessSnow: 'Less snow',
    floods: 'Ill-timed floods',
    dryingPonds: 'Drying ponds',
    fire: 'Fire',
    diseaseInvaders: 'Disease and invaders',
  },
  limitHidden:
    'Readers will not see this figure until you say what it measures and give its source.',
} as const;
