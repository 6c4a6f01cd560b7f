import { useTheme } from '~/theme/theme';

import { MARK_COLOURS } from './markColours';

export const useMarkColours = () => MARK_COLOURS[useTheme().dark ? 'dark' : 'light'];
