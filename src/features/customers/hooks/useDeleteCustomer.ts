import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useRuntime } from '../../../providers/RuntimeContext';
import { useToast } from '../../../providers/ToastProvider';
import type { Customer } from '../../../types/records';
import { assertCustomerDeletable, deleteCustomer } from '../repository/customerDeletionRepository';

/** Confirms, deletes and closes the screen. A blocked deletion is refused before the confirmation. */
export function useDeleteCustomer(): Action<[Customer]> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useRuntime();
  const confirm = useConfirm();
  const showToast = useToast();
  const writeDeletion = useDatabaseWrite(deleteCustomer);

  return useAction(async ({ id, name }: Customer) => {
    await assertCustomerDeletable(database.reader, id);
    const isConfirmed = await confirm({
      title: t('customers.delete.title'),
      message: t('customers.delete.message', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writeDeletion(id);
    showToast({ tone: 'success', message: t('customers.delete.done') });
    navigation.goBack();
  });
}
