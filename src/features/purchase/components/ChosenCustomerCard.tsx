import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from '../../../components/layout/Divider';
import { Row } from '../../../components/layout/Stack';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../config/theme';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useToday';
import type { Customer } from '../../../types/records';
import { CustomerSummary } from '../../customers/components/CustomerSummary';
import type { Visit } from '../../customers/repository/visitRepository';
import { describeVisit } from '../../customers/rules/describeVisit';
import { findMissingFields, isUnderAge } from '../rules/completionChecks';

interface ChosenCustomerCardProps {
  customer: Customer;
  lastVisit: Visit | null;
  onEdit: () => void;
  onChange: () => unknown;
}

/** The seller's entries, with whatever would later block completion. */
export function ChosenCustomerCard({
  customer,
  lastVisit,
  onEdit,
  onChange,
}: ChosenCustomerCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const missingLabels = findMissingFields(customer).map((field) => t(`terms.field.${field}`));
  return (
    <Card>
      <Row gap="none" style={styles.header}>
        <Text variant="header" color="title" language={customer.inputLang} style={styles.name}>
          {customer.name}
        </Text>
        <IconButton icon="swap-horizontal" color="link" label={t('customerStep.change')} onPress={onChange} />
        <IconButton icon="create-outline" color="link" label={t('customerStep.editTitle')} onPress={onEdit} />
      </Row>
      {lastVisit && (
        <Text variant="caption" color="muted">
          {describeVisit(lastVisit, language)}
        </Text>
      )}
      <Divider />
      <CustomerSummary customer={customer} />
      {isUnderAge(customer.birthDate, today) && (
        <Banner
          tone="error"
          title={t('customerStep.underAge.title')}
          message={t('customerStep.underAge.message')}
        />
      )}
      {missingLabels.length > 0 && (
        <Banner
          tone="warning"
          title={t('customerStep.missing.title')}
          message={missingLabels.join(t('customerStep.missing.separator'))}
          action={{ label: t('customerStep.missing.action'), onPress: onEdit }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  name: { flex: 1 },
});
