import { useColorScheme } from 'react-native';
import { PALETTES } from './palette';

/** For drawings and icons, which take a colour and not a class. */
export const usePalette = () => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
