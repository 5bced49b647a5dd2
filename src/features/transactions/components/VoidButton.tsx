import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import type { Purchase } from '../../../types/purchase';
import { VoidSheet } from './VoidSheet';

export function VoidButton({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="dangerLink"
        icon="close-circle-outline"
        label={t('transactionDetail.voidAction')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <VoidSheet purchase={purchase} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
