import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../components/layout/Divider';
import { Column, Row } from '../../../components/layout/Stack';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useToday';
import { calculateAge } from '../../../utils/birthDate';
import { formatDate } from '../../../utils/formatDate';
import { CustomerFields } from '../../customers/components/CustomerFields';
import { CustomerSummary } from '../../customers/components/CustomerSummary';
import type { CustomerCorrection } from '../hooks/useCustomerCorrection';
import type { UnfinishedPurchase } from '../repository/transactionRepository';
import { findMissingFields, isUnderAge } from '../rules/completionChecks';

interface CompletionSellerCardProps {
  purchase: UnfinishedPurchase;
  correction: CustomerCorrection;
}

/** The seller as the ledger will record them, or the form that corrects those details. */
export function CompletionSellerCard({ purchase, correction }: CompletionSellerCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { customer, verification } = purchase;
  const { birthDate } = customer;

  if (correction.isOpen) {
    return (
      <Card>
        {findMissingFields(customer).length > 0 && (
          <Banner tone="error" message={t('completion.incomplete')} />
        )}
        <CustomerFields form={correction.form} />
      </Card>
    );
  }
  return (
    <Card>
      <Row gap="md">
        <IconTile name="person-outline" />
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong" color="title" language={customer.inputLang}>
            {customer.name}
          </Text>
          <Text variant="small" color="secondary">
            {`${t(`terms.documentType.${verification.docType}`)} · ${t(`terms.verificationMethod.${verification.method}`)}`}
          </Text>
        </Column>
      </Row>
      {birthDate && isUnderAge(birthDate, today) && (
        <>
          <Banner
            tone="error"
            title={t('errors.sellerUnderAge')}
            message={t('completion.underAgeHint', {
              date: formatDate(birthDate, language),
              age: calculateAge(birthDate, today),
            })}
          />
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('completion.correctBirthDate')}
            onPress={correction.open}
          />
        </>
      )}
      <Divider />
      <CustomerSummary customer={customer} />
    </Card>
  );
}
