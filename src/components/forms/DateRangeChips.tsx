import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { findRangePreset, getPresetRange, RANGE_PRESETS } from '../../utils/dateRange';
import type { DateRange } from '../../utils/japanTime';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { DateRangeSheet } from './DateRangeSheet';

interface DateRangeChipsProps {
  value: DateRange;
  onChange: (range: DateRange) => unknown;
  /** Scrolls in one row instead of wrapping. */
  isScrollable?: boolean;
}

export function DateRangeChips({ value, onChange, isScrollable }: DateRangeChipsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedPreset = findRangePreset(value, today);
  return (
    <>
      <ChipGroup
        isScrollable={isScrollable}
        options={RANGE_PRESETS.map((preset) => ({ value: preset, label: t(`transactions.range.${preset}`) }))}
        value={selectedPreset}
        onChange={(preset) => onChange(getPresetRange(preset, today))}
      >
        <Chip
          icon="calendar-outline"
          label={t('transactions.range.custom')}
          isSelected={selectedPreset === null}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={value}
          onClose={() => setIsSheetOpen(false)}
          onApply={(range) => {
            setIsSheetOpen(false);
            onChange(range);
          }}
        />
      )}
    </>
  );
}
