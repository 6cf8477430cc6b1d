import { useFonts } from 'expo-font';

import { IconFont } from '../components/shared/icon-font';
import { fonts } from '../constants/theme';

/** Returns true once loading has ended. After a failure the app runs with the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.regular]: require('../../assets/fonts/poppins-400.ttf'),
    [fonts.medium]: require('../../assets/fonts/poppins-500.ttf'),
    [fonts.semiBold]: require('../../assets/fonts/poppins-600.ttf'),
    [fonts.extraBold]: require('../../assets/fonts/poppins-800.ttf'),
    ...IconFont.font,
  });
  return isLoaded || error !== null;
}
