import { useTranslation } from 'react-i18next';
import { getText, getVisibleError, type FieldDraft, type TextFieldName } from '../rules/fieldDraft';
import { useEditorActions } from './useEditor';

interface EditorInput {
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onBlur: () => void;
}

/** Returns the `TextField` props of `field`, in a line or in the header, which has no `key`. */
export function useEditorInput<Field extends TextFieldName>(
  draft: FieldDraft<Record<NoInfer<Field>, string | number>> & { key?: string },
  field: Field,
): EditorInput {
  const { t } = useTranslation();
  const { setText, focusField, blurField } = useEditorActions();
  const address = { lineKey: draft.key ?? null, field };
  const errorKey = getVisibleError(draft, field);
  return {
    value: getText(draft, field),
    error: errorKey && t(errorKey),
    onChangeText: (text) => setText(address, text),
    onFocus: () => focusField(address),
    onBlur: () => blurField(address),
  };
}
