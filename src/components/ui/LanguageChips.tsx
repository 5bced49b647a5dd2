import type { ReactElement } from 'react';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../constants/languages';
import { ChipGroup, type ChipGroupProps } from './ChipGroup';

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language], language }));

export function LanguageChips(props: Pick<ChipGroupProps<Language>, 'value' | 'onChange'>): ReactElement {
  return <ChipGroup {...props} options={OPTIONS} isStretched />;
}
