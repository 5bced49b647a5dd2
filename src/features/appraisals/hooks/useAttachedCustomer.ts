import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { Customer } from '../../../types/records';
import { findCustomer } from '../../customers/repository/customerRepository';
import { useEditorState } from './useEditor';

export function useAttachedCustomer(): Customer | null {
  const customerId = useEditorState((state) => state.header.values.customerId);
  return (
    useDatabaseQuery(['attachedCustomer', customerId], (db) => findCustomer(db, customerId)).data ?? null
  );
}
