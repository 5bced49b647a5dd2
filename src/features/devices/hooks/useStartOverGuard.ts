import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useEraseDevice } from '../../../providers/useEraseDevice';

/** A partial download must not be mixed with another shop's records, so leaving the screen erases it. */
export function useStartOverGuard(hasPartialDownload: boolean): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const eraseDevice = useEraseDevice();
  const startOver = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('join.startOver.title'),
      message: t('join.startOver.message'),
      confirmLabel: t('join.startOver.action'),
      isDestructive: true,
    });
    if (isConfirmed) await eraseDevice();
  });
  usePreventRemove(hasPartialDownload, () => void startOver.run());
}
