import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { colors } from '../../config/theme';
import type { DatePickerProps } from '../types';
import { formatPickerDate, toPickerDates } from './pickerDates';

export function IosDatePicker({
  title,
  language,
  onSelect,
  onCancel,
  ...dates
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { value, minimumDate, maximumDate } = toPickerDates(dates);
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        // The keyword requests Gregorian years on a phone set to the Japanese or Buddhist calendar.
        locale={`${language}@calendar=gregorian`}
        themeVariant="light"
        accentColor={colors.link}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.calendar}
      />
      <Button label={t('common.done')} onPress={() => onSelect(formatPickerDate(selectedDate))} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
