import { useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import { Button, IconButton } from '../../components/base/Button';
import { Column, Row } from '../../components/base/Layout';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import {
  pickLibraryPhotos,
  takeCameraPhoto,
  type PickedPhoto,
} from '../../services/media/photo.service';
import { requestConfirmation } from '../../store/system/dialogStore';
import { requestPermission } from '../../store/system/permissionStore';
import { createStyleHook, RADIUS } from '../../theme';
import { PermissionBanner } from '../common/PermissionBanner';

interface SectorPhotoFieldProps {
  photoKey: string | null;
  onAdd: (pickPhotos: () => Promise<PickedPhoto[]>) => Promise<unknown>;
  onRemove: () => Promise<void>;
}

export function SectorPhotoField({
  photoKey,
  onAdd,
  onRemove,
}: SectorPhotoFieldProps): ReactElement {
  const styles = useStyles();
  const uri = useMediaUrl(photoKey);
  const [hasRequestedCamera, setHasRequestedCamera] = useState(false);
  const [addPhoto, isAdding] = useAsyncAction(onAdd, 'Could not add the photo');
  const [removePhoto] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this photo?',
      message: 'The sector stays as it is.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await onRemove();
    }
  }, 'Could not remove the photo');

  async function takePhoto(): Promise<PickedPhoto[]> {
    const state = await requestPermission('camera');
    setHasRequestedCamera(true);
    return state === 'granted' ? takeCameraPhoto() : [];
  }

  return (
    <Column gap="x2">
      {hasRequestedCamera && (
        <PermissionBanner name="camera" message="You can still choose a photo from the library." />
      )}
      {uri !== null && (
        <Image
          aria-label="Sector photo"
          source={{ uri }}
          resizeMode="contain"
          style={styles.photo}
        />
      )}
      <Row gap="x2">
        <Button
          label={photoKey === null ? 'Take a photo' : 'Retake'}
          icon="camera"
          variant="secondary"
          isFlexible
          isBusy={isAdding}
          onPress={() => addPhoto(takePhoto)}
        />
        <IconButton
          label="Choose a photo"
          icon="image"
          color="action"
          isOutlined
          onPress={() => addPhoto(() => pickLibraryPhotos(1))}
        />
        {photoKey !== null && (
          <IconButton
            label="Remove photo"
            icon="x"
            color="fault"
            isOutlined
            onPress={removePhoto}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  photo: { width: '100%', height: 220, borderRadius: RADIUS.group, backgroundColor: palette.inset },
}));
