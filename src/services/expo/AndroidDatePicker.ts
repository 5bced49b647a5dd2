import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps } from '../types';
import { formatPickerDate, toPickerDates } from './pickerDates';

/** Uses the imperative API, because the component resets the open dialog whenever a callback prop changes. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const { t } = useTranslation();
  const selectDate = useEffectEvent((date: Date) => props.onSelect(formatPickerDate(date)));
  const cancelSelection = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode: 'date',
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}
