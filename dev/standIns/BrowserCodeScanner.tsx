import type { ReactElement } from 'react';
import { TextField } from '../../src/components/forms/TextField';

/** The preview has no camera, so the text of the QR code is pasted and submitted with Enter. */
export function BrowserCodeScanner({ onScan }: { onScan: (text: string) => void }): ReactElement {
  return (
    <TextField
      label="QR code text (preview)"
      placeholder="mekiki://pair?address=…&code=…"
      autoFocus
      onSubmitEditing={(event) => onScan(event.nativeEvent.text)}
    />
  );
}
