import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { LanguageProvider } from '../../src/providers/LanguageProvider';
import { AndroidDatePicker } from '../../src/services/expo/AndroidDatePicker';
import { HtmlViewer } from '../../src/services/expo/HtmlViewer';
import { IosDatePicker } from '../../src/services/expo/IosDatePicker';
import { formatPickerDate, toPickerDates } from '../../src/services/expo/pickerDates';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-webview', () => ({ WebView: () => null }));

const dates = { value: '2027-01-17', minimumDate: '2027-01-10', maximumDate: '2027-12-31' };
const expectedDates = {
  value: new Date(2027, 0, 17, 12),
  minimumDate: new Date(2027, 0, 10),
  maximumDate: new Date(2027, 11, 31, 23, 59, 59, 999),
};
const props = {
  ...dates,
  title: 'Valid until',
  language: 'en' as const,
  onSelect: jest.fn(),
  onCancel: jest.fn(),
};
const wrapper = ({ children }: any) => <LanguageProvider language="en">{children}</LanguageProvider>;
const getDialogOptions = (): any => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

beforeEach(() => jest.clearAllMocks());

test('a value outside the limits is clamped', () => {
  expect(formatPickerDate(toPickerDates({ ...dates, value: '2026-05-01' }).value)).toBe('2027-01-10');
});

describe('iOS date picker', () => {
  test('gets both limits in local time and a Gregorian locale', () => {
    render(<IosDatePicker {...props} language="ja" />, { wrapper });
    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      ...expectedDates,
      locale: 'ja@calendar=gregorian',
    });
  });

  test('reports the date only when Done is pressed', () => {
    render(<IosDatePicker {...props} />, { wrapper });
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 1, 1));
    expect(props.onSelect).not.toHaveBeenCalled();
    fireEvent.press(screen.getByText('Done'));
    expect(props.onSelect).toHaveBeenCalledWith('2027-02-01');
  });
});

describe('Android date picker', () => {
  test('gets both limits in local time', () => {
    render(<AndroidDatePicker {...props} />, { wrapper });
    expect(getDialogOptions()).toMatchObject(expectedDates);
  });

  test('opens once and reports the date to the latest callback', () => {
    const onSelect = jest.fn();
    render(<AndroidDatePicker {...props} />, { wrapper });
    screen.rerender(<AndroidDatePicker {...props} onSelect={onSelect} />);
    getDialogOptions().onValueChange({}, new Date(2027, 1, 1, 23, 59));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onSelect).toHaveBeenCalledWith('2027-02-01');
  });

  test('reports a dismissal', () => {
    render(<AndroidDatePicker {...props} />, { wrapper });
    getDialogOptions().onDismiss();
    expect(props.onCancel).toHaveBeenCalled();
  });

  test('closes on unmount', () => {
    render(<AndroidDatePicker {...props} />, { wrapper }).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

test('the HTML viewer runs no scripts and loads only its own document', () => {
  render(<HtmlViewer html="<p>Quote</p>" accessibilityLabel="Quote" />);
  const webViewProps = screen.UNSAFE_getByType(WebView).props;
  expect(webViewProps).toMatchObject({ javaScriptEnabled: false, originWhitelist: ['*'] });
  expect(webViewProps.onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(webViewProps.onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
});
