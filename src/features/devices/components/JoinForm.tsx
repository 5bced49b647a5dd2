import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DigitBoxes } from '../../../components/forms/DigitBoxes';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Screen } from '../../../components/layout/Screen';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import type { DeviceRole } from '../../../constants/enums';
import { useAction } from '../../../hooks/useAction';
import type { MessageKey } from '../../../i18n/resources';
import { useServices } from '../../../providers/RuntimeContext';
import { AppError } from '../../../utils/AppError';
import { useSyncEngine, useSyncState } from '../../sync/hooks/useSyncEngine';
import { formatAddress } from '../rules/formatPairing';
import { joinFormSchema, PAIRING_CODE_LENGTH, REFUSED_FIELDS, type JoinFormValues } from '../rules/joinForm';
import type { PairingLink } from '../rules/pairingLink';
import { LocalNetworkNotice } from './LocalNetworkNotice';
import { ScannerSheet } from './ScannerSheet';

interface JoinFormProps {
  title: string;
  role: DeviceRole;
  isReplacingParent: boolean;
  onPaired: () => void;
}

export function JoinForm({ title, role, isReplacingParent, onPaired }: JoinFormProps): ReactElement {
  const { t } = useTranslation();
  const { system, haptics } = useServices();
  const syncEngine = useSyncEngine();
  const pairedAddress = useSyncState((state) => state.address);
  const [isScanning, setIsScanning] = useState(false);
  const [isUnreachable, setIsUnreachable] = useState(false);
  const form = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { address: formatAddress(pairedAddress ?? ''), code: '', deviceName: system.deviceName },
  });

  async function pairDevice(values: JoinFormValues): Promise<void> {
    Keyboard.dismiss();
    setIsUnreachable(false);
    try {
      await syncEngine.pair({ ...values, role });
      onPaired();
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const fieldName = REFUSED_FIELDS[error.messageKey];
      if (!fieldName) throw error;
      haptics.notify('error');
      form.setError(fieldName, { message: error.messageKey });
      setIsUnreachable(error.messageKey === 'syncErrors.unreachable');
    }
  }
  const submit = useAction(form.handleSubmit(pairDevice));

  function fillFromLink({ address, code }: PairingLink): void {
    setIsScanning(false);
    form.setValue('address', formatAddress(address), { shouldValidate: true });
    form.setValue('code', code, { shouldValidate: true });
  }

  return (
    <Screen
      title={title}
      footer={<Button label={t('join.connect')} isLoading={submit.isRunning} onPress={submit.run} />}
    >
      {isReplacingParent && <Banner tone="warning" message={t('join.replacementWarning')} />}
      <Text variant="small" color="secondary">
        {t(`join.hint.${role}`)}
      </Text>
      <Button
        label={t('join.scan')}
        icon="qr-code-outline"
        variant="secondary"
        onPress={() => setIsScanning(true)}
      />
      <SectionTitle title={t('join.manualEntry')} />
      <FormProvider {...form}>
        <FormTextField
          name="address"
          label={t('join.address')}
          hint={t('join.addressHint')}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {isUnreachable && <LocalNetworkNotice />}
        <Controller
          name="code"
          render={({ field, fieldState: { error } }) => (
            <DigitBoxes
              label={t(`join.code.${role}`)}
              digitCount={PAIRING_CODE_LENGTH}
              value={field.value}
              onChange={field.onChange}
              onComplete={Keyboard.dismiss}
              error={error && t(error.message as MessageKey)}
            />
          )}
        />
        <FormTextField
          name="deviceName"
          label={t('join.deviceName')}
          hint={t('join.deviceNameHint')}
          returnKeyType="go"
          onSubmitEditing={submit.run}
        />
      </FormProvider>
      {isScanning && <ScannerSheet onScan={fillFromLink} onClose={() => setIsScanning(false)} />}
    </Screen>
  );
}
