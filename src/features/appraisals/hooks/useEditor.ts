import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../../providers/RuntimeContext';
import { createAutosave, type Autosave } from '../store/autosave';
import {
  createEditorStore,
  type EditorActions,
  type EditorState,
  type EditorStore,
} from '../store/editorStore';

interface Editor {
  store: EditorStore;
  autosave: Autosave;
}

export const EditorContext = createContext<Editor | null>(null);

/** Creates the state of one editor screen, and saves it until the screen unmounts. */
export function useCreateEditor(appraisalId: string | null, initialCustomerId: string | null): Editor {
  const { database, services } = useRuntime();
  const [editor] = useState<Editor>(() => {
    const store = createEditorStore(appraisalId, services.crypto.generateId, initialCustomerId);
    return { store, autosave: createAutosave(store, database) };
  });
  useEffect(() => {
    const stopAutosave = editor.autosave.start();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') void editor.autosave.flush();
    });
    return () => {
      subscription.remove();
      stopAutosave();
    };
  }, [editor]);
  return editor;
}

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('useEditor requires EditorContext');
  return editor;
}

export function useEditorState<Value>(selector: (state: EditorState) => Value): Value {
  return useStore(useEditor().store, selector);
}

export function useEditorActions(): EditorActions {
  return useEditorState((state) => state.actions);
}
