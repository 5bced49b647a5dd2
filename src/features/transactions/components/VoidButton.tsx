import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import type { Purchase } from '../../../types/purchase';
import { voidFormSchema, type VoidForm } from '../rules/voidForm';
import { VoidSheet } from './VoidSheet';

export function VoidButton({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useForm<VoidForm>({
    resolver: zodResolver(voidFormSchema),
    defaultValues: { reason: '', areGoodsReturned: false },
  });
  return (
    <>
      <Button
        variant="dangerLink"
        icon="close-circle-outline"
        label={t('transactionDetail.voidAction')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <VoidSheet purchase={purchase} form={form} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
