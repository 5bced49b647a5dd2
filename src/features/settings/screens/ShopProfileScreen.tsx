import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { LabeledValue } from '../../../components/ui/LabeledValue';
import { Text } from '../../../components/ui/Text';
import { LANGUAGE_NAMES } from '../../../constants/languages';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useIsParent } from '../../../hooks/useDeviceRole';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useToast } from '../../../providers/ToastProvider';
import { ShopProfileFields } from '../components/ShopProfileFields';
import { useShop } from '../hooks/useShop';
import { updateShop } from '../repository/shopRepository';
import {
  pickDirtyFields,
  shopProfileSchema,
  toShopProfileInput,
  type ShopProfile,
} from '../rules/shopProfile';

function EditableProfile({ profile }: { profile: ShopProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const saveShop = useDatabaseWrite(updateShop);
  const form = useForm({ resolver: zodResolver(shopProfileSchema), defaultValues: profile });
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const submit = useAction(
    form.handleSubmit(async (values) => {
      await saveShop(pickDirtyFields(values, dirtyFields));
      allowLeaving();
      showToast({ tone: 'success', message: t('common.saved') });
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title={t('shop.title')}
      footer={<Button label={t('common.save')} isLoading={submit.isRunning} onPress={submit.run} />}
    >
      <Text variant="small" color="secondary">
        {t('settings.profile.documentsHint')}
      </Text>
      <FormProvider {...form}>
        <ShopProfileFields />
      </FormProvider>
    </Screen>
  );
}

function ReadOnlyProfile({ profile }: { profile: ShopProfile }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('shop.title')}>
      <Banner tone="info" message={t('settings.profile.parentOnly')} />
      <Card>
        {(['name', 'licenseNo', 'licenseAuthority', 'address'] as const)
          .filter((field) => profile[field] !== '')
          .map((field) => (
            <LabeledValue key={field} label={t(`shop.${field}`)} value={profile[field]} language="ja" />
          ))}
        {profile.phone !== '' && <LabeledValue label={t('terms.field.phone')} value={profile.phone} />}
        <LabeledValue
          label={t('terms.field.documentLanguage')}
          value={LANGUAGE_NAMES[profile.docLang]}
          language={profile.docLang}
        />
      </Card>
    </Screen>
  );
}

export function ShopProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const isParent = useIsParent();
  if (!shop.data) return <PendingScreen title={t('shop.title')} query={shop} />;
  const profile = toShopProfileInput(shop.data);
  return isParent ? <EditableProfile profile={profile} /> : <ReadOnlyProfile profile={profile} />;
}
