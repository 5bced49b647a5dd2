import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../utils/japanTime';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { DateField } from './DateField';

interface DateRangeSheetProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

/** Shown while mounted. */
export function DateRangeSheet({ initialRange, onApply, onClose }: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [from, setFrom] = useState(initialRange.from);
  const [to, setTo] = useState(initialRange.to);
  const isReversed = from > to;
  return (
    <BottomSheet title={t('transactions.range.title')} onClose={onClose}>
      <DateField label={t('transactions.range.from')} value={from} onChange={setFrom} />
      <DateField
        label={t('transactions.range.to')}
        value={to}
        onChange={setTo}
        error={isReversed ? t('transactions.range.reversed') : null}
      />
      <Button
        label={t('transactions.range.apply')}
        isDisabled={isReversed}
        onPress={() => onApply({ from, to })}
      />
    </BottomSheet>
  );
}
