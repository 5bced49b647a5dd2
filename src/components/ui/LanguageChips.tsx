import type { ReactElement } from 'react';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../constants/languages';
import { ChipGroup, type ChipGroupProps } from './ChipGroup';

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language], language }));

export function LanguageChips(props: Omit<ChipGroupProps<Language>, 'options'>): ReactElement {
  return <ChipGroup {...props} options={OPTIONS} />;
}
