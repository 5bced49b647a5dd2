import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FieldMessage } from '../../../components/forms/Field';
import { Column } from '../../../components/layout/Stack';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { IconTile } from '../../../components/ui/IconTile';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { SearchField } from '../../../components/ui/SearchField';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../config/theme';
import { FIRST_PAGE } from '../../../db/paging';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useSettings } from '../../../providers/RuntimeContext';
import { cleanText } from '../../../utils/cleanText';
import { createCustomer } from '../repository/customerRepository';
import { searchSellers } from '../repository/visitRepository';
import { CustomerCard } from './CustomerCard';

/** Matches a blank query and any part of a phone number, neither of which is a name. */
const PHONE_QUERY_PATTERN = /^[\d\s+()ー\u2010-\u2015\u2212-]*$/;

interface CustomerPickerSheetProps {
  /** The caller unmounts the sheet. If the result is a promise, the sheet shows its rejection. */
  onSelect: (customerId: string) => unknown;
  onClose: () => void;
}

/** Finds a customer by name, kana or phone, or creates one with the typed name. Shown while mounted. */
export function CustomerPickerSheet({ onSelect, onClose }: CustomerPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const inputLang = useSettings((settings) => settings.defaultApplicantLanguage);
  // A sheet of full height keeps the search field in position while the number of results changes.
  const windowHeight = useWindowDimensions().height;
  const [query, setQuery] = useState('');
  const matches = useDatabaseQuery(['customerPicker', query], (db) => searchSellers(db, query));
  const addCustomer = useDatabaseWrite(createCustomer);
  const name = cleanText(query);
  const select = useAction(async (customerId?: string) => {
    await onSelect(customerId ?? (await addCustomer({ name, inputLang })));
  }, 'inline');
  const sellers = matches.error ? undefined : matches.data;

  return (
    <BottomSheet title={t('customerForm.picker.title')} onClose={onClose}>
      <SearchField label={t('customerForm.picker.search')} value={query} onChangeText={setQuery} />
      <FieldMessage error={select.errorMessage} />
      <Column style={{ minHeight: windowHeight }}>
        {sellers?.length === 0 && (
          <Column align="center" gap="md" style={styles.placeholder}>
            <IconTile name={name ? 'search-outline' : 'people-outline'} tone="neutral" size={64} />
            <Text color="muted" align="center">
              {t(name ? 'customerForm.picker.noResults' : 'customerForm.picker.empty')}
            </Text>
          </Column>
        )}
        {!PHONE_QUERY_PATTERN.test(name.normalize('NFKC')) && (
          <Button
            label={t('customerForm.picker.create', { name })}
            variant={sellers?.length === 0 ? 'primary' : 'link'}
            icon="person-add-outline"
            isCompact
            onPress={() => select.run()}
          />
        )}
        {!sellers && <QueryFallback query={matches} />}
        {sellers?.map(({ customer, lastVisit }) => (
          <CustomerCard
            key={customer.id}
            customer={customer}
            lastVisit={lastVisit}
            onPress={() => select.run(customer.id)}
          />
        ))}
        {sellers?.length === FIRST_PAGE.limit && <FieldMessage hint={t('customerForm.picker.truncated')} />}
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ placeholder: { paddingVertical: spacing.lg } });
