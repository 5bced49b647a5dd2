import type { ReactElement } from 'react';
import { FormProvider, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Banner } from '../../../components/ui/Banner';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Text } from '../../../components/ui/Text';
import { DISPOSAL_KINDS, type DisposalKind } from '../../../constants/enums';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useToday } from '../../../hooks/useToday';
import type { MessageKey } from '../../../i18n/resources';
import { useToast } from '../../../providers/ToastProvider';
import { OccupationField } from '../../customers/components/OccupationField';
import type { LedgerEntry } from '../../../types/records';
import { recordDisposal } from '../repository/disposalRepository';
import {
  EMPTY_COUNTERPARTY,
  getLatestDisposalDate,
  getRemainingQuantity,
  getSellerFields,
  requiresDisposalRecord,
  type DisposalForm,
} from '../rules/disposalRules';

interface DisposalSheetProps {
  entry: LedgerEntry;
  /** Owned by the caller, so that the input survives a dismissal of the sheet. */
  form: UseFormReturn<DisposalForm>;
  onClose: () => void;
}

/** Shown while mounted. */
export function DisposalSheet({ entry, form, onClose }: DisposalSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const today = useToday();
  const kind = useController({ control: form.control, name: 'kind' }).field.value;
  const date = useController({ control: form.control, name: 'date' });
  const dateErrorKey = date.fieldState.error?.message as MessageKey | undefined;
  const saveDisposal = useDatabaseWrite(recordDisposal);
  const submit = useAction(
    () =>
      form.handleSubmit(async (values) => {
        await saveDisposal(entry.id, values);
        onClose();
        form.reset();
        showToast({ tone: 'success', message: t('ledgerEntry.disposalRecorded') });
      })(),
    'inline',
  );

  /** Swaps the prefilled recipient, but keeps one that staff typed. */
  function changeKind(nextKind: DisposalKind): void {
    const values = form.getValues();
    const seller = getSellerFields(entry);
    const isPrefilled = [EMPTY_COUNTERPARTY, seller].some(
      ({ name, address }) => name === values.name && address === values.address,
    );
    const recipient = nextKind === 'return' ? seller : EMPTY_COUNTERPARTY;
    form.reset({ ...values, ...(isPrefilled && recipient), kind: nextKind }, { keepDefaultValues: true });
  }

  return (
    <BottomSheet title={t('ledgerEntry.recordDisposal')} onClose={onClose}>
      <FormProvider {...form}>
        <ChipGroup
          options={DISPOSAL_KINDS.map((value) => ({ value, label: t(`ledgerEntry.kind.${value}`) }))}
          value={kind}
          onChange={(nextKind) => nextKind !== kind && changeKind(nextKind)}
        />
        <DateField
          label={t('terms.field.date')}
          value={date.field.value}
          onChange={date.field.onChange}
          minimumDate={entry.date}
          maximumDate={getLatestDisposalDate(entry, today)}
          error={dateErrorKey && t(dateErrorKey)}
        />
        <FormTextField
          name="quantity"
          label={t('terms.field.quantity')}
          hint={t('ledgerEntry.remaining', { quantity: Math.max(getRemainingQuantity(entry), 0) })}
          keyboardType="number-pad"
          selectTextOnFocus
        />
        <SectionTitle title={t('ledgerEntry.recipient')} />
        <Text variant="small" color="secondary">
          {t(requiresDisposalRecord(entry) ? 'ledgerEntry.recordRequired' : 'ledgerEntry.recordOptional')}
        </Text>
        <FormTextField name="name" nextName="address" label={t('terms.field.name')} autoCorrect={false} />
        <FormTextField name="address" nextName="occupation" label={t('terms.field.address')} />
        <OccupationField />
        <FormTextField name="age" label={t('terms.field.age')} keyboardType="number-pad" />
      </FormProvider>
      {submit.errorMessage && <Banner tone="error" message={submit.errorMessage} />}
      <Button label={t('common.save')} isLoading={submit.isRunning} onPress={submit.run} />
    </BottomSheet>
  );
}
