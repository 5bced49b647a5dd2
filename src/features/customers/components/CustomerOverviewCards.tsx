import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../components/layout/Divider';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Column, Row } from '../../../components/layout/Stack';
import { Amount } from '../../../components/ui/Amount';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { IconTile } from '../../../components/ui/IconTile';
import { LabeledValue } from '../../../components/ui/LabeledValue';
import { Text } from '../../../components/ui/Text';
import { LANGUAGE_NAMES } from '../../../constants/languages';
import type { CustomerOverview } from '../repository/customerRepository';
import { CustomerSummary } from './CustomerSummary';
import { DuplicatePrompt } from './DuplicatePrompt';
import { StaffNoteBanner } from './StaffNoteBanner';

interface CustomerOverviewCardsProps {
  overview: CustomerOverview;
  onEdit: () => unknown;
}

/** The content above the purchase history. */
export function CustomerOverviewCards({ overview, onEdit }: CustomerOverviewCardsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { customer, purchaseCount, purchaseTotal } = overview;
  const { name, inputLang, bankAccount, invoiceNumber, staffNote, hasStaffWarning } = customer;
  return (
    <Column gap="md">
      <DuplicatePrompt
        customerId={customer.id}
        onMerged={(customerId) => navigation.dispatch(StackActions.replace('CustomerDetail', { customerId }))}
      />
      {(hasStaffWarning || staffNote !== '') && <StaffNoteBanner customer={customer} />}
      <Card>
        <Row gap="md">
          <IconTile name="person-outline" />
          <Column isFlexible>
            <Text variant="header" color="title" language={inputLang}>
              {name}
            </Text>
          </Column>
          <IconButton icon="create-outline" color="link" label={t('common.edit')} onPress={onEdit} />
        </Row>
        <Divider />
        <Column>
          <CustomerSummary customer={customer} />
          <LabeledValue
            label={t('customers.edit.inputLanguage')}
            value={LANGUAGE_NAMES[inputLang]}
            language={inputLang}
          />
          {bankAccount ? (
            <LabeledValue label={t('terms.field.bankAccount')} value={bankAccount} language="ja" />
          ) : null}
          {invoiceNumber ? (
            <LabeledValue label={t('terms.field.invoiceNumber')} value={invoiceNumber} />
          ) : null}
        </Column>
        <Divider />
        <Row justify="space-between" isWrapping>
          <Text variant="label" color="muted">
            {t('common.purchaseCount', { count: purchaseCount })}
          </Text>
          <Amount value={purchaseTotal} testID="customer-total" />
        </Row>
      </Card>
      <SectionTitle title={t('customers.detail.history')} />
    </Column>
  );
}
