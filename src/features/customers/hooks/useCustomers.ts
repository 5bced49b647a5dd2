import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery, usePagedQuery, type PagedQuery } from '../../../hooks/useDatabaseQuery';
import type { Customer } from '../../../types/records';
import {
  listCustomerPurchases,
  type PurchaseListItem,
} from '../../transactions/repository/historyRepository';
import {
  countCustomers,
  getCustomerOverview,
  listCustomers,
  type CustomerOverview,
} from '../repository/customerRepository';

export function useCustomerList(searchQuery: string): PagedQuery<Customer> {
  return usePagedQuery(['customerList', searchQuery], (db, page) => listCustomers(db, searchQuery, page));
}

export function useCustomerCount(): UseQueryResult<number> {
  return useDatabaseQuery(['customerCount'], countCustomers);
}

export function useCustomerOverview(customerId: string): UseQueryResult<CustomerOverview | null> {
  return useDatabaseQuery(['customerOverview', customerId], (db) => getCustomerOverview(db, customerId));
}

export function useCustomerPurchases(customerId: string): PagedQuery<PurchaseListItem> {
  return usePagedQuery(['customerPurchases', customerId], (db, page) =>
    listCustomerPurchases(db, customerId, page),
  );
}
