import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/ui/Banner';
import { Card } from '../../../../components/ui/Card';
import { LabeledValue } from '../../../../components/ui/LabeledValue';
import { PhotoThumbnails } from '../../../photos/components/PhotoThumbnails';
import { useAttachedCustomer } from '../../hooks/useAttachedCustomer';
import { useEditorState } from '../../hooks/useEditor';
import { isBlankLine } from '../../rules/appraisalDraft';
import { LineSummary } from './LineSummary';

export function ReadOnlyAppraisal({ isDeclined }: { isDeclined: boolean }): ReactElement {
  const { t } = useTranslation();
  const customer = useAttachedCustomer();
  const lines = useEditorState((state) => state.lines);
  const note = useEditorState((state) => state.header.values.note);
  return (
    <>
      <Banner
        tone="info"
        icon="lock-closed-outline"
        message={t(isDeclined ? 'editor.declined' : 'errors.appraisalLocked')}
      />
      {lines
        .filter((line) => !isBlankLine(line))
        .map(({ key, values }) => (
          <Card key={key}>
            <LineSummary values={values} />
            <LabeledValue label={t('terms.field.category')} value={t(`terms.category.${values.category}`)} />
            {values.features !== '' && (
              <LabeledValue label={t('terms.field.features')} value={values.features} />
            )}
            {values.serialNumber !== '' && (
              <LabeledValue label={t('terms.field.serialNumber')} value={values.serialNumber} />
            )}
            <PhotoThumbnails hashes={values.photoUris} />
          </Card>
        ))}
      {(customer !== null || note !== '') && (
        <Card>
          {customer && (
            <LabeledValue label={t('common.steps.customer')} value={customer.name} language="ja" />
          )}
          {note !== '' && <LabeledValue label={t('editor.note')} value={note} />}
        </Card>
      )}
    </>
  );
}
