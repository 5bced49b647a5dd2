import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SAMPLE_STROKES } from './signature';

/** Draws on the signature pad that was rendered last. */
export async function drawSignature(strokes = SAMPLE_STROKES) {
  await screen.findAllByTestId('signature-pad');
  for (const stroke of strokes) {
    await act(async () =>
      fireGestureHandler(getByGestureTestId('signature-stroke'), [stroke[0]!, ...stroke]),
    );
  }
}
