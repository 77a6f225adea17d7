import {Poppins_400Regular} from '@expo-google-fonts/poppins/400Regular';
import {Poppins_500Medium} from '@expo-google-fonts/poppins/500Medium';
import {Poppins_600SemiBold} from '@expo-google-fonts/poppins/600SemiBold';
import {Poppins_700Bold} from '@expo-google-fonts/poppins/700Bold';
import {FONTS} from '../src/utils/fonts';

// On the web an asset module is its URL. The phones link these fonts natively.
const FONT_URLS = {
  [FONTS.regular]: Poppins_400Regular,
  [FONTS.medium]: Poppins_500Medium,
  [FONTS.semiBold]: Poppins_600SemiBold,
  [FONTS.bold]: Poppins_700Bold,
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

export async function loadFonts(): Promise<void> {
  const faces = await Promise.all(
    Object.entries(FONT_URLS).map(([family, url]) =>
      new FontFace(family, `url("${url}")`).load(),
    ),
  );
  faces.forEach(face => document.fonts.add(face));
}
