import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Montserrat_800ExtraBold } from '@expo-google-fonts/montserrat/800ExtraBold';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import { NotoSansSC_700Bold } from '@expo-google-fonts/noto-sans-sc/700Bold';
import { loadAsync } from 'expo-font';
import { create } from 'zustand';
import type { Language } from '../constants/languages';
import type { FontWeight } from './theme';

const FONT_ASSETS = {
  Montserrat: { Montserrat_400Regular, Montserrat_600SemiBold, Montserrat_700Bold, Montserrat_800ExtraBold },
  NotoSansJP: { NotoSansJP_400Regular, NotoSansJP_700Bold },
  NotoSansSC: { NotoSansSC_400Regular, NotoSansSC_700Bold },
};
type Typeface = keyof typeof FONT_ASSETS;

const WEIGHT_SUFFIXES = { 400: '400Regular', 600: '600SemiBold', 700: '700Bold', 800: '800ExtraBold' };
const KANA_PATTERN = /[\u3041-\u30fa\uff66-\uff9f]/;
const CJK_PATTERN = /[\u3000-\u9fff\uf900-\ufaff\uff00-\uffef\ud840-\ud87f]/;

export const useLoadedTypefaces = create<Partial<Record<Typeface, true>>>(() => ({}));

export async function loadTypeface(typeface: Typeface): Promise<void> {
  await loadAsync(FONT_ASSETS[typeface]);
  useLoadedTypefaces.setState({ [typeface]: true });
}

/** Han characters take Japanese glyph forms unless `language` is Chinese and `text` has no kana. */
export function selectTypeface(text: string, language: Language): Typeface {
  if (!CJK_PATTERN.test(text)) return 'Montserrat';
  return language === 'zh-Hans' && !KANA_PATTERN.test(text) ? 'NotoSansSC' : 'NotoSansJP';
}

export function getFontFamily(typeface: Typeface, weight: FontWeight): string {
  const bundledWeight = typeface === 'Montserrat' || weight === 400 ? weight : 700;
  return `${typeface}_${WEIGHT_SUFFIXES[bundledWeight]}`;
}
