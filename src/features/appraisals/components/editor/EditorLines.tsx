import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { Banner } from '../../../../components/ui/Banner';
import { Button } from '../../../../components/ui/Button';
import { MAX_LINE_COUNT } from '../../../../constants/limits';
import { useEditorActions, useEditorState } from '../../hooks/useEditor';
import { CollapsedLine } from './CollapsedLine';
import { ExpandedLine } from './ExpandedLine';

interface EditorLinesProps {
  onExpandedLayout: ViewProps['onLayout'];
  /** Called when the undo banner replaces the expanded line, whose top may be scrolled out of view. */
  onRemovalLayout: () => void;
}

export function EditorLines({ onExpandedLayout, onRemovalLayout }: EditorLinesProps): ReactElement {
  const { t } = useTranslation();
  const { addLine, undoRemoval } = useEditorActions();
  const lines = useEditorState((state) => state.lines);
  const expandedKey = useEditorState((state) => state.expandedKey);
  const lastRemoval = useEditorState((state) => state.lastRemoval);
  const rows = lines.map((line) =>
    line.key === expandedKey ? (
      <ExpandedLine key={line.key} line={line} onLayout={onExpandedLayout} />
    ) : (
      <CollapsedLine key={line.key} line={line} />
    ),
  );
  if (lastRemoval) {
    const { line, index } = lastRemoval;
    rows.splice(
      index,
      0,
      <View key={`removed-${line.key}`} onLayout={expandedKey === line.key ? onRemovalLayout : undefined}>
        <Banner
          tone="info"
          icon="trash-outline"
          message={t('editor.removed', { name: line.values.name || t('editor.unnamedItem') })}
          action={{ label: t('editor.undo'), onPress: undoRemoval }}
        />
      </View>,
    );
  }
  return (
    <>
      {rows}
      {lines.length < MAX_LINE_COUNT ? (
        <Button label={t('editor.addItem')} icon="add" variant="secondary" onPress={addLine} />
      ) : (
        <Banner tone="info" message={t('errors.tooManyLines')} />
      )}
    </>
  );
}
