// The lifecycle of an editor screen: guards unsaved changes, saves once, then leaves.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { playSaveHaptic } from '@/ui/haptics';

import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { useConfirmDiscard } from './useConfirmDiscard';

export interface Editor extends AsyncAction {
  /** Call after a save or delete. Leaves without asking, through `navigate` or by going back. */
  finish: (navigate?: () => void) => void;
}

interface EditorOptions {
  isDirty: boolean;
  /** Called when the user confirms the discard, before the screen closes. */
  onDiscard?: () => void;
}

export function useEditor({ isDirty, onDiscard }: EditorOptions): Editor {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const action = useAsyncAction('inline');
  const isFinishedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isFinishedRef.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  async function run(task: () => unknown): Promise<void> {
    // The screen still receives taps between `finish` and its unmount.
    if (!isFinishedRef.current) {
      await action.run(task);
    }
  }

  function finish(navigate: () => void = navigation.goBack): void {
    isFinishedRef.current = true;
    playSaveHaptic();
    // If the user left during a slow save, navigating would remove a different screen.
    if (navigation.isFocused()) {
      Keyboard.dismiss();
      navigate();
    }
  }

  return { ...action, run, finish };
}
