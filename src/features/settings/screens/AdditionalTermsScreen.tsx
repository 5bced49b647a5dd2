import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../../components/forms/FormTextField';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { LanguageChips } from '../../../components/ui/LanguageChips';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../constants/languages';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useToast } from '../../../providers/ToastProvider';
import type { Shop } from '../../../types/records';
import { ConsentTerms } from '../../purchase/components/ConsentTerms';
import { useShop } from '../hooks/useShop';
import { updateShop } from '../repository/shopRepository';
import {
  additionalTermsSchema,
  formatLanguageNames,
  listLanguagesWithTerms,
  toTermsFormValues,
} from '../rules/additionalTerms';

function TermsEditor({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const saveShop = useDatabaseWrite(updateShop);
  const [language, setLanguage] = useState(shop.docLang);
  const form = useForm({
    resolver: zodResolver(additionalTermsSchema),
    defaultValues: toTermsFormValues(shop.additionalTerms),
    reValidateMode: 'onBlur',
  });
  const terms = useWatch({ control: form.control });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const submit = useAction(
    form.handleSubmit(
      async (additionalTerms) => {
        await saveShop({ additionalTerms });
        allowLeaving();
        showToast({ tone: 'success', message: t('common.saved') });
        navigation.goBack();
      },
      // Only one language's field is mounted, so an error in another one would be invisible.
      (errors) => setLanguage(LANGUAGES.find((candidate) => errors[candidate]) ?? language),
    ),
  );
  const filledLanguages = listLanguagesWithTerms(terms);
  const emptyLanguages = LANGUAGES.filter((candidate) => !filledLanguages.includes(candidate));

  return (
    <Screen
      title={t('additionalTerms.title')}
      footer={<Button label={t('common.save')} isLoading={submit.isRunning} onPress={submit.run} />}
    >
      <Text variant="small" color="secondary">
        {t('additionalTerms.introduction')}
      </Text>
      <LanguageChips value={language} onChange={setLanguage} />
      <FormProvider {...form}>
        <FormTextField
          key={language}
          name={language}
          label={t('additionalTerms.label')}
          language={language}
          multiline
          style={styles.input}
        />
      </FormProvider>
      {filledLanguages.length > 0 && emptyLanguages.length > 0 && (
        <Banner
          tone="info"
          message={t('additionalTerms.missing', { languages: formatLanguageNames(emptyLanguages) })}
        />
      )}
      <SectionTitle title={t('additionalTerms.preview')} />
      <Card>
        <ConsentTerms documentLanguage={language} sellerLanguage={language} additionalTerms={terms} />
      </Card>
    </Screen>
  );
}

export function AdditionalTermsScreen(): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  if (!shop.data) return <PendingScreen title={t('additionalTerms.title')} query={shop} />;
  return <TermsEditor shop={shop.data} />;
}

const styles = StyleSheet.create({ input: { minHeight: 120 } });
