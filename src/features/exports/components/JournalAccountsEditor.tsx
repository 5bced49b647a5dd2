import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Banner } from '../../../components/ui/Banner';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { SettingsGroup } from '../../../components/ui/SettingsGroup';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useSaveJournalAccounts } from '../hooks/useJournalAccounts';
import { journalAccountsSchema, type JournalAccounts } from '../rules/journalAccounts';

const FIELD_NAMES = journalAccountsSchema.keyof().options;

/** A row with the saved `accounts` that opens their form. Unsaved input survives a dismissal of the sheet. */
export function JournalAccountsEditor({ accounts }: { accounts: JournalAccounts }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(journalAccountsSchema), values: accounts, mode: 'onTouched' });
  const saveAccounts = useSaveJournalAccounts();
  const submit = useAction(
    () =>
      form.handleSubmit(async (values) => {
        await saveAccounts(values);
        setIsSheetOpen(false);
      })(),
    'inline',
  );

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="create-outline"
          label={t('exports.accounts.title')}
          detail={FIELD_NAMES.map((name) => accounts[name]).join(' / ')}
          detailLanguage="ja"
          onPress={() => setIsSheetOpen(true)}
        />
      </SettingsGroup>
      {isSheetOpen && (
        <BottomSheet title={t('exports.accounts.title')} onClose={() => setIsSheetOpen(false)}>
          <Text color="secondary">{t('exports.accounts.hint')}</Text>
          <FormProvider {...form}>
            {FIELD_NAMES.map((name, index) => (
              <FormTextField
                key={name}
                name={name}
                nextName={FIELD_NAMES[index + 1]}
                label={t(`exports.accounts.${name}`)}
              />
            ))}
          </FormProvider>
          {submit.errorMessage && <Banner tone="error" message={submit.errorMessage} />}
          <Button label={t('common.save')} isLoading={submit.isRunning} onPress={submit.run} />
        </BottomSheet>
      )}
    </>
  );
}
