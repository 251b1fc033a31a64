import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/base/AppText';
import { Button, type ButtonProps } from '../../components/base/Button';
import { ProgressBar } from '../../components/base/ProgressBar';
import { cancelLogImport, useLogImportStore } from '../../store/logs/logImportStore';

/** The button that starts an import, or the progress of the one that runs. */
export function ImportFooter(buttonProps: ButtonProps): ReactElement {
  const { controller, fileName, progressPct } = useLogImportStore(useShallow((state) => state));
  if (!controller) {
    return <Button {...buttonProps} />;
  }
  return (
    <>
      <AppText variant="caption">
        {progressPct < 100 ? `Reading ${fileName}: ${progressPct}%` : 'Saving the log'}
      </AppText>
      <ProgressBar label="Importing the log" fraction={progressPct / 100} />
      <Button label="Cancel import" variant="secondary" onPress={cancelLogImport} />
    </>
  );
}
