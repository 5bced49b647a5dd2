import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/ui/MenuButton';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { cancelTransaction, suspendTransaction } from '../repository/transactionRepository';

/** The header action that leaves an unfinished purchase: Change items, or Cancel purchase. */
export function PurchaseMenuButton({ appraisalId }: { appraisalId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const writeSuspension = useDatabaseWrite(suspendTransaction);
  const writeCancellation = useDatabaseWrite(cancelTransaction);

  const changeItems = useAction(async () => {
    await writeSuspension(appraisalId);
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'AppraisalEditor', params: { appraisalId } }],
    });
  });

  const cancelPurchase = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('completion.menu.cancelTitle'),
      message: t('completion.menu.cancelMessage'),
      confirmLabel: t('completion.menu.cancel'),
      cancelLabel: t('completion.menu.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writeCancellation(appraisalId);
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  });

  return (
    <MenuButton
      title={t('completion.menu.title')}
      actions={[
        { label: t('completion.menu.changeItems'), icon: 'create-outline', onPress: changeItems.run },
        {
          label: t('completion.menu.cancel'),
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: cancelPurchase.run,
        },
      ]}
    />
  );
}
