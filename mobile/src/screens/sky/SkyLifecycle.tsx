import { useEffect } from 'react';
import { recoverSectorPhoto } from '../../store/sky/sectorPhotos';
import { showErrorDialog } from '../../store/system/dialogStore';

export function SkyLifecycle(): null {
  useEffect(() => {
    recoverSectorPhoto().catch((error) => showErrorDialog('Could not add the sector photo', error));
  }, []);
  return null;
}
