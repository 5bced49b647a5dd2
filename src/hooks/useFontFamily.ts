import { useEffect } from 'react';
import { getFontFamily, loadTypeface, selectTypeface, useLoadedTypefaces } from '../config/fonts';
import type { FontWeight } from '../config/theme';
import type { Language } from '../constants/languages';
import { useLanguage } from './useLanguage';

/** Returns the bundled font for `text`, loading it at first use. Until then the system font applies. */
export function useFontFamily(text: string, weight: FontWeight, language?: Language): string | undefined {
  const contextLanguage = useLanguage();
  const typeface = selectTypeface(text, language ?? contextLanguage);
  const isLoaded = useLoadedTypefaces((loadedTypefaces) => loadedTypefaces[typeface]);
  useEffect(() => {
    if (!isLoaded) void loadTypeface(typeface);
  }, [isLoaded, typeface]);
  return isLoaded ? getFontFamily(typeface, weight) : undefined;
}
