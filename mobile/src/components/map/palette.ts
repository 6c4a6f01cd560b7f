import { useTheme } from '~/theme/theme';

const LIGHT = {
  land: '#F4F1E8',
  border: '#BDB6A5',
  water: '#C5DFEE',
  river: '#6FAAD0',
  waterLabel: '#17547D',
  road: '#D6C6A5',
  boundary: '#7C5CA8',
  label: '#4B5563',
  range: '#008284',
  area: '#2F8F4E',
  marker: '#C81E1E',
  here: '#2563EB',
};

const DARK: typeof LIGHT = {
  land: '#1E2530',
  border: '#4A5566',
  water: '#0E2538',
  river: '#3F7FAE',
  waterLabel: '#9CCBEE',
  road: '#4D4A41',
  boundary: '#B79BE0',
  label: '#CBD2DC',
  range: '#4FD1D3',
  area: '#5FCB86',
  marker: '#F05252',
  here: '#60A5FA',
};

export type MapPalette = typeof LIGHT;

export const useMapPalette = () => (useTheme().dark ? DARK : LIGHT);
