import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Banner } from '../../../components/ui/Banner';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useToast } from '../../../providers/ToastProvider';
import { addCorrection } from '../repository/correctionRepository';
import { correctionFormSchema, type CorrectionForm } from '../rules/correctionForm';

export function CorrectionButton({ ledgerEntryId }: { ledgerEntryId: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useForm<CorrectionForm>({
    resolver: zodResolver(correctionFormSchema),
    defaultValues: { text: '' },
  });
  const saveCorrection = useDatabaseWrite(addCorrection);
  const submit = useAction(
    () =>
      form.handleSubmit(async ({ text }) => {
        await saveCorrection(ledgerEntryId, text);
        setIsSheetOpen(false);
        form.reset();
        showToast({ tone: 'success', message: t('ledgerEntry.correctionAdded') });
      })(),
    'inline',
  );
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="create-outline"
        label={t('ledgerEntry.addCorrection')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={t('ledgerEntry.addCorrection')} onClose={() => setIsSheetOpen(false)}>
          <Text color="secondary">{t('ledgerEntry.correctionExplanation')}</Text>
          <FormProvider {...form}>
            <FormTextField
              name="text"
              label={t('ledgerEntry.correction')}
              hint={t('ledgerEntry.correctionHint')}
              multiline
            />
          </FormProvider>
          {submit.errorMessage && <Banner tone="error" message={submit.errorMessage} />}
          <Button label={t('common.save')} isLoading={submit.isRunning} onPress={submit.run} />
        </BottomSheet>
      )}
    </>
  );
}
