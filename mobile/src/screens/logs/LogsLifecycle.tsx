import { useEffect } from 'react';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { cancelLogImport, useLogImportStore } from '../../store/logs/logImportStore';

/** An import goes on while the user visits other screens, and ends at sign-out. */
export function LogsLifecycle(): null {
  useScreenAwake(useLogImportStore(({ controller }) => controller !== null));
  useEffect(() => cancelLogImport, []);
  return null;
}
