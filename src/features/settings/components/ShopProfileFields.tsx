import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/forms/Field';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card } from '../../../components/ui/Card';
import { LanguageChips } from '../../../components/ui/LanguageChips';
import { isUnusualLicenseNumber, type ShopProfile } from '../rules/shopProfile';

/** The fields of `shopProfileSchema`, for an enclosing `FormProvider`. */
export function ShopProfileFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ShopProfile>();
  const docLang = useController({ control, name: 'docLang' }).field;
  const licenseNo = useController({ control, name: 'licenseNo' });
  const hasLicenseWarning = licenseNo.fieldState.isTouched && isUnusualLicenseNumber(licenseNo.field.value);
  return (
    <Card>
      <FormTextField name="name" nextName="licenseNo" label={t('shop.name')} />
      <FormTextField
        name="licenseNo"
        nextName="licenseAuthority"
        label={t('shop.licenseNo')}
        placeholder={t('common.example', { value: '第301234567890号' })}
        warning={hasLicenseWarning ? t('shop.licenseNoUnusual') : null}
      />
      <FormTextField
        name="licenseAuthority"
        nextName="address"
        label={t('common.optional', { label: t('shop.licenseAuthority') })}
        placeholder={t('common.example', { value: '東京都公安委員会' })}
      />
      <FormTextField name="address" label={t('shop.address')} multiline />
      <FormTextField
        name="phone"
        label={t('common.optional', { label: t('terms.field.phone') })}
        keyboardType="phone-pad"
      />
      <Field label={t('terms.field.documentLanguage')}>
        <LanguageChips value={docLang.value} onChange={docLang.onChange} />
      </Field>
    </Card>
  );
}
