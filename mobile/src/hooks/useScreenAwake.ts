import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { createId } from '../services/crypto.service';

/** Unlike expo's own hook it is conditional. The system may refuse, which is not an error. */
export function useScreenAwake(isEnabled = true): void {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const tag = createId();
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(noop);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(noop);
    };
  }, [isEnabled]);
}
