import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Stack';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { OCCUPATION_PRESETS } from '../../../constants/enums';
import { formatOccupation } from '../../../utils/occupation';

/** The `occupation` field of the enclosing form: a preset key shown in the reader's language, or free text. */
export function OccupationField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController<{ occupation: string }>({ name: 'occupation' }).field;
  return (
    <Column gap="xs">
      <FormTextField
        name="occupation"
        label={t('terms.field.occupation')}
        placeholder={t('customerForm.occupationPlaceholder')}
        value={formatOccupation(value, t)}
      />
      <ChipGroup<string>
        options={OCCUPATION_PRESETS.map((preset) => ({ value: preset, label: formatOccupation(preset, t) }))}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}
