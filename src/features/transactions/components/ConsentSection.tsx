import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/layout/Stack';
import { LabeledValue } from '../../../components/ui/LabeledValue';
import { colors, radius } from '../../../config/theme';
import { useLanguage } from '../../../hooks/useLanguage';
import type { Purchase } from '../../../types/purchase';
import { formatDateTime } from '../../../utils/formatDate';
import { DetailSection } from './DetailSection';

export function ConsentSection({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { consentedAt, signaturePng, signatureSkipReason } = purchase;
  return (
    <DetailSection title={t('transactionDetail.consent')}>
      <Column>
        <LabeledValue
          label={t('transactionDetail.consentedAt')}
          value={formatDateTime(consentedAt, language)}
        />
        {signatureSkipReason && (
          <LabeledValue
            label={t('terms.field.signature')}
            value={t('transactionDetail.signatureSkipped', {
              reason: t(`terms.skipReason.${signatureSkipReason}`),
            })}
          />
        )}
      </Column>
      {signaturePng !== null && (
        <Image
          accessible
          accessibilityLabel={t('terms.field.signature')}
          source={{ uri: `data:image/png;base64,${signaturePng}` }}
          contentFit="contain"
          cachePolicy="none"
          style={styles.signature}
        />
      )}
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  signature: { height: 140, borderRadius: radius.control, borderWidth: 1, borderColor: colors.border },
});
