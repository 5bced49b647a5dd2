import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { useToday } from '../../../hooks/useToday';
import type { LedgerEntry } from '../../../types/records';
import { buildDisposalDefaults, buildDisposalSchema, type DisposalForm } from '../rules/disposalRules';
import { DisposalSheet } from './DisposalSheet';

export function DisposalButton({ entry }: { entry: LedgerEntry }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const defaultValues = buildDisposalDefaults(entry, today);
  const form = useForm<DisposalForm>({
    resolver: zodResolver(buildDisposalSchema(entry, today)),
    defaultValues,
  });
  const { isDirty } = form.formState;

  function openSheet(): void {
    if (!isDirty) form.reset(defaultValues);
    setIsSheetOpen(true);
  }

  return (
    <>
      <Button icon="exit-outline" label={t('ledgerEntry.recordDisposal')} onPress={openSheet} />
      {isSheetOpen && <DisposalSheet entry={entry} form={form} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
