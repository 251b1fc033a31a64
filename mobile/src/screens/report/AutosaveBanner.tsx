import type { ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import type { Autosave } from '../../hooks/useAutosave';

export function AutosaveBanner({ autosave }: { autosave: Autosave }): ReactElement | null {
  if (autosave.failureMessage === null) {
    return null;
  }
  return (
    <Banner
      tone="fault"
      title="Your text is not saved yet"
      message={autosave.failureMessage}
      action={{ label: 'Save again', onPress: autosave.flushSave }}
    />
  );
}
