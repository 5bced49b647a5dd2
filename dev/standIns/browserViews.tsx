import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../src/components/ui/BottomSheet';
import { Button } from '../../src/components/ui/Button';
import type { DatePickerProps, HtmlViewerProps, NativeViews } from '../../src/services/types';
import { BrowserCodeScanner } from './BrowserCodeScanner';

function DatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(value);
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <input
        type="date"
        value={date}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setDate(event.target.value)}
        style={{ fontSize: 18, padding: 12 }}
      />
      <Button
        label={t('common.done')}
        isDisabled={date < minimumDate || date > maximumDate}
        onPress={() => onSelect(date)}
      />
    </BottomSheet>
  );
}

function HtmlViewer({ html, accessibilityLabel }: HtmlViewerProps): ReactElement {
  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      sandbox=""
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}

export const browserViews: NativeViews = { CodeScanner: BrowserCodeScanner, DatePicker, HtmlViewer };
