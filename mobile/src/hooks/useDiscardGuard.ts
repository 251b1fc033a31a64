import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { requestConfirmation } from '../store/system/dialogStore';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: 'What you entered here is not saved yet.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/**
 * Asks before the screen closes with unsaved input. Call the returned function after a save that
 * navigates away, because `hasUnsavedInput` updates only at the next render.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isReleasedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
