import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../providers/ConfirmProvider';

/** Returns the function that asks whether to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
}

/** Asks before leaving a screen with unsaved input. Call the returned function after a save to leave freely. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave = isSavedRef.current || (await confirmDiscard());
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
  };
}
