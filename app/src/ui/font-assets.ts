import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { FONTS } from './theme';

export const FONT_ASSETS = {
  [FONTS.serif]: Literata_400Regular,
  [FONTS.serifItalic]: Literata_400Regular_Italic,
  [FONTS.serifBold]: Literata_600SemiBold,
};
