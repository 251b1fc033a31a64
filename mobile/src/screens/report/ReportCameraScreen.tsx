import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { Row } from '../../components/base/Layout';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Screen } from '../../components/base/Screen';
import { NO_SUBJECT_LABEL, SubjectSheet } from '../../components/report/SubjectSheet';
import { PHOTO_SUBJECTS } from '../../constants/photoSubjects';
import { getNextSubject, listMissingSubjects, listPhotos } from '../../domain/report/reportPhotos';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsPermissionDenied } from '../../hooks/useIsPermissionDenied';
import { usePermission } from '../../hooks/usePermission';
import { useReport } from '../../hooks/useReport';
import { playSuccessHaptic } from '../../services/system/haptics.service';
import { getPhotoCapacity } from '../../store/report/photoEdits';
import { importPhotos } from '../../store/report/photoImportStore';
import { createStyleHook, RADIUS, SPACE } from '../../theme';
import type { ScreenProps } from '../../types/navigation.types';
import { MAX_PHOTO_COUNT, type PhotoRequest } from '../../types/report.types';
import { PermissionBanner } from '../common/PermissionBanner';

/** An in-app camera, because the system's camera would pause polling and the service test. */
export function ReportCameraScreen({
  navigation,
  route,
}: ScreenProps<'ReportCamera'>): ReactElement {
  const { installationId, replacedId } = route.params;
  const styles = useStyles();
  const photos = listPhotos(useReport(installationId));
  const permission = usePermission('camera', { shouldRequestOnMount: true });
  const isCameraDenied = useIsPermissionDenied('camera');
  const cameraRef = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [subject, setSubject] = useState(route.params.subject);
  const [isSubjectSheetOpen, setIsSubjectSheetOpen] = useState(false);
  const isRetake = replacedId !== null;

  const [takePhoto, isSaving] = useAsyncAction(async () => {
    const request: PhotoRequest = { installationId, origin: 'camera', subject, replacedId };
    const picture = await cameraRef.current?.takePictureAsync();
    if (!picture || (await importPhotos(request, [{ uri: picture.uri, fileName: null }])) === 0) {
      return;
    }
    playSuccessHaptic();
    if (!isRetake && getPhotoCapacity(request) > 0) {
      setSubject(getNextSubject(photos, subject));
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, 'Could not take the photo');

  if (isCameraDenied || cameraState === 'failed') {
    return (
      <Screen
        title="Camera"
        isSingleColumn
        footer={<Button label="Back to photos" onPress={navigation.goBack} />}
      >
        {isCameraDenied ? (
          <PermissionBanner
            name="camera"
            message="Taking photos needs the camera. You can still add photos from the library."
          />
        ) : (
          <EmptyState
            icon="camera-off"
            title="The camera did not start"
            hint="You can also add photos from the library."
            action={{
              label: 'Retry',
              variant: 'secondary',
              onPress: () => setCameraState('starting'),
            }}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={isRetake ? 'Retake' : 'Camera'}
      subtitle={`${photos.length} of ${MAX_PHOTO_COUNT} taken`}
      isScrollable={false}
      toolbar={
        <ListGroup>
          <ListRow
            {...(subject ? PHOTO_SUBJECTS[subject] : { label: NO_SUBJECT_LABEL })}
            icon="tag"
            onPress={isRetake ? undefined : () => setIsSubjectSheetOpen(true)}
          />
        </ListGroup>
      }
      footer={
        <Row gap="x2" style={styles.actions}>
          {!isRetake && subject !== null && (
            <Button
              label="Skip"
              icon="skip-forward"
              variant="secondary"
              isDisabled={isSaving}
              onPress={() => setSubject(getNextSubject(photos, subject))}
            />
          )}
          <Button
            label="Take photo"
            icon="camera"
            isFlexible
            isBusy={isSaving}
            isDisabled={permission.state !== 'granted' || cameraState !== 'ready'}
            onPress={takePhoto}
          />
        </Row>
      }
    >
      {permission.state === 'granted' && (
        <View style={styles.viewfinder}>
          <CameraView
            ref={cameraRef}
            facing="back"
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setCameraState('ready')}
            onMountError={() => setCameraState('failed')}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      {isSubjectSheetOpen && (
        <SubjectSheet
          missingSubjects={listMissingSubjects(photos)}
          onSelect={setSubject}
          onClose={() => setIsSubjectSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook((palette) => ({
  actions: { alignItems: 'stretch' },
  viewfinder: {
    flex: 1,
    marginBottom: SPACE.x3,
    borderRadius: RADIUS.card,
    backgroundColor: palette.inset,
    overflow: 'hidden',
  },
}));
