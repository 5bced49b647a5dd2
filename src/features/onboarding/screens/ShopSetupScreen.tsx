import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { ShopProfileFields } from '../../settings/components/ShopProfileFields';
import { shopProfileSchema, type ShopProfile } from '../../settings/rules/shopProfile';
import { createShop } from '../repository/onboardingRepository';

const EMPTY_PROFILE: ShopProfile = {
  name: '',
  licenseAuthority: '',
  licenseNo: '',
  address: '',
  phone: '',
  docLang: 'ja',
};

export function ShopSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(shopProfileSchema), defaultValues: EMPTY_PROFILE });
  const submit = useAction(form.handleSubmit(useDatabaseWrite(createShop)));
  useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      title={t('shop.title')}
      footer={<Button label={t('onboarding.start')} isLoading={submit.isRunning} onPress={submit.run} />}
    >
      <Text variant="small" color="secondary">
        {t('onboarding.profileHint')}
      </Text>
      <FormProvider {...form}>
        <ShopProfileFields />
      </FormProvider>
    </Screen>
  );
}
