import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput, View } from 'react-native';
import { FormScrollView } from '../../src/components/layout/FormScrollView';

const VIEWPORT_HEIGHT = 300;
const INPUT_HEIGHT = 48;

/** Opens the keyboard for an input at `inputY`, and returns the mock of `scrollTo`. */
function openKeyboard({ inputY, containsFocus = true }: { inputY: number; containsFocus?: boolean }) {
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  // The mock of ScrollView ignores `innerViewRef`.
  scrollView.props.innerViewRef.current = View.prototype;
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor: unknown, onSuccess: (...frame: number[]) => void) =>
      onSuccess(0, inputY, 200, INPUT_HEIGHT),
  } as never);
  const scrollTo = jest.mocked((scrollView.instance as ScrollView).scrollTo).mockClear();
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  if (containsFocus) fireEvent(scrollView, 'focus', { stopPropagation: jest.fn() });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

test('an input below the viewport scrolls into view with room for its error', () => {
  expect(openKeyboard({ inputY: 500 })).toHaveBeenCalledWith({ y: 288 });
});

test('a visible input causes no scrolling', () => {
  expect(openKeyboard({ inputY: 100 })).not.toHaveBeenCalled();
});

test('an input outside the scroll view causes no scrolling', () => {
  expect(openKeyboard({ inputY: 500, containsFocus: false })).not.toHaveBeenCalled();
});
