import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Language } from '../constants/languages';
import { createI18n } from '../i18n';

interface LanguageProviderProps {
  language: Language;
  children: ReactNode;
}

/** Renders `children` in `language` with an i18next instance of their own. Providers can nest. */
export function LanguageProvider({ language, children }: LanguageProviderProps): ReactElement {
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
