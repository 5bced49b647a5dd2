import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { FloatingButton } from '../../../components/ui/FloatingButton';
import { NoResults } from '../../../components/ui/NoResults';
import { PagedList } from '../../../components/ui/PagedList';
import { SearchField } from '../../../components/ui/SearchField';
import { SyncTabScreen } from '../../sync/components/SyncTabScreen';
import { CustomerCard } from '../components/CustomerCard';
import { useCustomerCount, useCustomerList } from '../hooks/useCustomers';

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchQuery, setSearchQuery] = useState('');
  const list = useCustomerList(searchQuery);
  const customerCount = useCustomerCount().data;
  const isSearching = searchQuery.trim() !== '';
  const hasFloatingButton = !list.error && (isSearching || Boolean(list.data?.length));
  const openNewCustomer = (): void => navigation.navigate('CustomerEdit');

  return (
    <SyncTabScreen
      title={t('common.tabs.customers')}
      overline={customerCount === undefined ? undefined : t('customers.count', { count: customerCount })}
      controls={
        <SearchField
          label={t('customerForm.picker.search')}
          value={searchQuery}
          onChangeText={setSearchQuery}
        />
      }
    >
      <PagedList
        query={list}
        renderRow={(customer) => (
          <CustomerCard
            customer={customer}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        )}
        emptyState={
          isSearching ? (
            <NoResults />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('customers.empty.title')}
              message={t('customers.empty.message')}
            >
              <Button label={t('customers.new')} icon="add" onPress={openNewCustomer} />
            </EmptyState>
          )
        }
      />
      {hasFloatingButton && <FloatingButton label={t('customers.new')} onPress={openNewCustomer} />}
    </SyncTabScreen>
  );
}
