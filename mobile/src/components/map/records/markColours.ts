/** `shades` go from the fewest records to the most. `ring` also writes a mark's number. */
export const MARK_COLOURS = {
  light: {
    shades: ['#A84A08', '#93330F', '#761F0E', '#4E1208'],
    ring: '#FFFFFF',
    chosen: '#111827',
    own: '#B5127F',
  },
  dark: {
    shades: ['#F0A04B', '#FAB95F', '#FFD188', '#FFEBC0'],
    ring: '#111827',
    chosen: '#FFFFFF',
    own: '#FF9BDA',
  },
};
