import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { getUserMessage } from '@/services/errors';

import { useDiscardGuard } from './useDiscardGuard';

/** How to leave the editor after a write: `goBack`, a navigation of its own, or not at all. */
export type EditorExit = 'goBack' | 'stay' | (() => void);

export interface Editor {
  isSaving: boolean;
  /** The failure of the last action. */
  errorMessage: string | null;
  /** Runs a write, such as Save or Delete, unless one is running or has succeeded. */
  runEditorAction: (action: () => Promise<EditorExit>) => void;
}

/** A screen that writes once, stays open on failure and asks before discarding changes. */
export function useEditor(hasUnsavedChanges: boolean): Editor {
  const navigation = useNavigation();
  const allowLeaving = useDiscardGuard(hasUnsavedChanges);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A ref, because the second tap of a double tap can arrive before a render.
  const isLocked = useRef(false);

  async function runLocked(action: () => Promise<EditorExit>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsSaving(true);
    setErrorMessage(null);
    const exit = await action().catch((error: unknown): EditorExit => {
      setErrorMessage(getUserMessage(error));
      return 'stay';
    });
    if (exit === 'stay') {
      isLocked.current = false;
      setIsSaving(false);
      return;
    }
    // The lock stays on while the screen animates away.
    allowLeaving();
    if (exit === 'goBack') navigation.goBack();
    else exit();
  }

  return {
    isSaving,
    errorMessage,
    runEditorAction: action => void runLocked(action),
  };
}
