import type { ReactElement } from 'react';
import { PhotoField } from '../../../photos/components/PhotoField';
import { useEditor, useEditorActions } from '../../hooks/useEditor';
import type { LineDraft } from '../../rules/appraisalDraft';

export function LinePhotos({ line }: { line: LineDraft }): ReactElement {
  const { autosave } = useEditor();
  const { updateLine } = useEditorActions();

  function updateHashes(transform: (hashes: string[]) => string[]): void {
    updateLine(line.key, ({ photoUris }) => ({ photoUris: transform(photoUris) }));
    void autosave.flush();
  }

  return (
    <PhotoField
      hashes={line.values.photoUris}
      onBeforePick={autosave.flush}
      onAdd={(hash) => updateHashes((hashes) => [...new Set([...hashes, hash])])}
      onRemove={(hash) => updateHashes((hashes) => hashes.filter((other) => other !== hash))}
    />
  );
}
