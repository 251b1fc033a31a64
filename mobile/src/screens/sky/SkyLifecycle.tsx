import { useEffect } from 'react';
import { showErrorDialog } from '../../store/dialogStore';
import { recoverSectorPhoto } from '../../store/sectorPhotos';

export function SkyLifecycle(): null {
  useEffect(() => {
    recoverSectorPhoto().catch((error) => showErrorDialog('Could not add the sector photo', error));
  }, []);
  return null;
}
