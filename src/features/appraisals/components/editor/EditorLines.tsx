import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { Banner } from '../../../../components/ui/Banner';
import { Button } from '../../../../components/ui/Button';
import { MAX_LINE_COUNT } from '../../../../constants/limits';
import { useEditorActions, useEditorState } from '../../hooks/useEditor';
import { CollapsedLine } from './CollapsedLine';
import { ExpandedLine } from './ExpandedLine';

export function EditorLines({ onExpandedLayout }: { onExpandedLayout: ViewProps['onLayout'] }): ReactElement {
  const { t } = useTranslation();
  const { addLine } = useEditorActions();
  const lines = useEditorState((state) => state.lines);
  const expandedKey = useEditorState((state) => state.expandedKey);
  return (
    <>
      {lines.map((line) =>
        line.key === expandedKey ? (
          <ExpandedLine key={line.key} line={line} onLayout={onExpandedLayout} />
        ) : (
          <CollapsedLine key={line.key} line={line} />
        ),
      )}
      {lines.length < MAX_LINE_COUNT ? (
        <Button label={t('editor.addItem')} icon="add" variant="secondary" onPress={addLine} />
      ) : (
        <Banner tone="info" message={t('errors.tooManyLines')} />
      )}
    </>
  );
}
