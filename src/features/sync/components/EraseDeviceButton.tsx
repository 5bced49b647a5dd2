import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { useAction } from '../../../hooks/useAction';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useEraseDevice } from '../../../providers/useEraseDevice';

export function EraseDeviceButton({ unsentCount }: { unsentCount: number }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const eraseDevice = useEraseDevice();
  const erasure = useAction(async () => {
    const unsentWarning = unsentCount ? `${t('sync.erase.unsent', { count: unsentCount })}\n\n` : '';
    const isConfirmed = await confirm({
      title: t('sync.erase.title'),
      message: unsentWarning + t('sync.erase.message'),
      confirmLabel: t('sync.erase.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await eraseDevice();
  });
  return (
    <Button variant="dangerLink" icon="trash-outline" label={t('sync.erase.action')} onPress={erasure.run} />
  );
}
