import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../../components/forms/SelectField';
import { TextField } from '../../../../components/forms/TextField';
import { CATEGORY_ICONS } from '../../../../constants/categoryIcons';
import { CATEGORIES } from '../../../../constants/enums';
import { useEditorActions, useEditorState } from '../../hooks/useEditor';
import { useEditorInput } from '../../hooks/useEditorInput';
import { useSerialNumberWarning } from '../../hooks/useItemHistory';
import { getCategoryUpdate, isBlankLine, type LineDraft } from '../../rules/appraisalDraft';
import { NameSuggestions } from './NameSuggestions';

export function LineDescriptionFields({ line }: { line: LineDraft }): ReactElement {
  const { t } = useTranslation();
  const { updateLine } = useEditorActions();
  const name = useEditorInput(line, 'name');
  const features = useEditorInput(line, 'features');
  const serialNumber = useEditorInput(line, 'serialNumber');
  const isNameMissing = useEditorState((state) => state.isNameRequired) && line.values.name === '';
  const isSuggesting = useEditorState((state) => state.isSuggesting);
  const serialNumberWarning = useSerialNumberWarning(line.values.serialNumber);
  const categoryOptions = CATEGORIES.map((category) => ({
    value: category,
    label: t(`terms.category.${category}`),
    description: t(`editor.examples.${category}`),
    icon: CATEGORY_ICONS[category],
  }));
  return (
    <>
      <TextField
        {...name}
        label={t('terms.field.itemName')}
        autoFocus={isBlankLine(line)}
        returnKeyType="done"
        error={name.error ?? (isNameMissing ? t('editor.nameRequired') : null)}
      />
      {isSuggesting && <NameSuggestions line={line} />}
      <SelectField
        label={t('terms.field.category')}
        options={categoryOptions}
        value={line.values.category}
        onChange={(category) => updateLine(line.key, (values) => getCategoryUpdate(values, category))}
      />
      <TextField
        {...features}
        label={t('terms.field.features')}
        placeholder={t('editor.featuresPlaceholder')}
        multiline
      />
      <TextField
        {...serialNumber}
        label={t('terms.field.serialNumber')}
        warning={serialNumberWarning}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
