import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import type { ScreenProps } from '../../../navigation/types';
import { EditorFooter } from '../components/editor/EditorFooter';
import { EditorLines } from '../components/editor/EditorLines';
import { EditorMenu } from '../components/editor/EditorMenu';
import { HeaderFields } from '../components/editor/HeaderFields';
import { ReadOnlyAppraisal } from '../components/editor/ReadOnlyAppraisal';
import { EditorContext, useCreateEditor, useEditor, useEditorState } from '../hooks/useEditor';
import { useEditorCommands } from '../hooks/useEditorCommands';
import { useLineScroll } from '../hooks/useLineScroll';
import { isEditable } from '../rules/appraisalStatus';

function EditorContent(): ReactElement {
  const { t } = useTranslation();
  const { autosave } = useEditor();
  const { scrollRef, onExpandedLayout, scrollToExpandedLine } = useLineScroll();
  const { run: runCommand } = useEditorCommands(scrollToExpandedLine);
  const appraisal = useEditorState((state) => state.appraisal);
  const isLoaded = useEditorState((state) => state.isLoaded);
  const loadError = useEditorState((state) => state.loadError);
  const title = t('editor.title');
  if (!isLoaded || loadError)
    return <PendingScreen title={title} query={{ error: loadError, refetch: autosave.reload }} />;

  const canEdit = appraisal === null || isEditable(appraisal);
  const isDeclined = appraisal?.status === 'declined' && !appraisal.hasPurchase;
  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      headerAction={
        appraisal &&
        (canEdit || isDeclined) && (
          <EditorMenu title={appraisal.number} canDecline={canEdit} onCommand={runCommand} />
        )
      }
      footer={<EditorFooter canEdit={canEdit} isDeclined={isDeclined} onCommand={runCommand} />}
    >
      {canEdit ? (
        <>
          <EditorLines onExpandedLayout={onExpandedLayout} onRemovalLayout={scrollToExpandedLine} />
          <HeaderFields />
        </>
      ) : (
        <ReadOnlyAppraisal isDeclined={isDeclined} />
      )}
    </Screen>
  );
}

interface EditorProviderProps {
  appraisalId: string | null;
  customerId: string | null;
}

function EditorProvider({ appraisalId, customerId }: EditorProviderProps): ReactElement {
  return (
    <EditorContext value={useCreateEditor(appraisalId, customerId)}>
      <EditorContent />
    </EditorContext>
  );
}

export function AppraisalEditorScreen({ route }: ScreenProps<'AppraisalEditor'>): ReactElement {
  const appraisalId = route.params?.appraisalId ?? null;
  return (
    <EditorProvider
      key={appraisalId}
      appraisalId={appraisalId}
      customerId={route.params?.customerId ?? null}
    />
  );
}
