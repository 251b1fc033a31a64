import { useState, type ReactElement } from 'react';
import { Button, ButtonRow } from '../../components/base/Button';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Panes } from '../../components/base/Panes';
import { Screen } from '../../components/base/Screen';
import { TextField } from '../../components/base/TextField';
import { SubjectSheet } from '../../components/report/SubjectSheet';
import { PHOTO_SUBJECTS } from '../../constants/photoSubjects';
import { listMissingSubjects, listPhotos } from '../../domain/report/reportPhotos';
import { MAX_CAPTION_LENGTH } from '../../domain/report/reportText';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAutosave } from '../../hooks/useAutosave';
import { useReport } from '../../hooks/useReport';
import { updatePhotoDetails, movePhoto, removePhoto } from '../../store/report/photoEdits';
import { importFromLibrary } from '../../store/report/photoImportStore';
import { requestConfirmation } from '../../store/system/dialogStore';
import type { ScreenProps } from '../../types/navigation.types';
import type { PhotoSubject } from '../../types/report.types';
import { AutosaveBanner } from './AutosaveBanner';
import { ImportProgress } from './ImportProgress';
import { PhotoImage } from './PhotoImage';

const REMOVAL_CONFIRMATION = {
  title: 'Remove this photo?',
  message: 'It stays in any PDF that you already generated.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

export function ReportPhotoScreen({ navigation, route }: ScreenProps<'ReportPhoto'>): ReactElement {
  const { installationId, photoId } = route.params;
  const photos = listPhotos(useReport(installationId));
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  const [caption, setCaption] = useState(photo?.caption ?? '');
  const [isSubjectSheetOpen, setIsSubjectSheetOpen] = useState(false);
  const autosave = useAutosave();
  const [saveSubject] = useAsyncAction(
    (subject: PhotoSubject | null) => updatePhotoDetails(installationId, photoId, { subject }),
    'Could not save the subject',
  );
  const [movePhotoBy] = useAsyncAction(
    (offset: -1 | 1) => movePhoto(installationId, photoId, offset),
    'Could not move the photo',
  );
  const [replaceFromLibrary] = useAsyncAction(
    () => importFromLibrary(installationId, photoId),
    'Could not replace the photo',
  );
  const [confirmRemoval] = useAsyncAction(async () => {
    if (await requestConfirmation(REMOVAL_CONFIRMATION)) {
      await removePhoto(installationId, photoId);
      navigation.goBack();
    }
  }, 'Could not remove the photo');

  function editCaption(text: string): void {
    setCaption(text);
    autosave.scheduleSave(() =>
      updatePhotoDetails(installationId, photoId, { caption: text.trim() }),
    );
  }

  if (!photo) {
    // The photo was removed, and the screen is closing.
    return <Screen title="Photo">{null}</Screen>;
  }
  const { subject } = photo;
  return (
    <Screen
      title={`Photo ${index + 1} of ${photos.length}`}
      footer={
        <>
          <ImportProgress />
          <Button label="Done" onPress={navigation.goBack} />
        </>
      }
    >
      <Panes>
        <>
          <PhotoImage photoKey={photo.key} />
          <ButtonRow>
            <Button
              label="Move earlier"
              icon="arrow-left"
              variant="secondary"
              isFlexible
              isDisabled={index === 0}
              onPress={() => movePhotoBy(-1)}
            />
            <Button
              label="Move later"
              icon="arrow-right"
              variant="secondary"
              isFlexible
              isDisabled={index === photos.length - 1}
              onPress={() => movePhotoBy(1)}
            />
          </ButtonRow>
        </>
        <>
          <TextField
            label="Caption"
            hint={`${caption.length} of ${MAX_CAPTION_LENGTH} characters`}
            maxLength={MAX_CAPTION_LENGTH}
            value={caption}
            onChangeText={editCaption}
            onBlur={autosave.flushSave}
          />
          <AutosaveBanner autosave={autosave} />
          <ListGroup>
            <ListRow
              label="Subject"
              icon="tag"
              hint={subject ? PHOTO_SUBJECTS[subject].label : 'Not chosen'}
              onPress={() => setIsSubjectSheetOpen(true)}
            />
            <ListRow
              label="Retake"
              icon="camera"
              onPress={() =>
                navigation.navigate('ReportCamera', {
                  installationId,
                  subject,
                  replacedId: photoId,
                })
              }
            />
            <ListRow label="Replace from library" icon="image" onPress={replaceFromLibrary} />
            <ListRow
              label="Remove photo"
              icon="trash-2"
              tone="fault"
              accessory={null}
              onPress={confirmRemoval}
            />
          </ListGroup>
        </>
      </Panes>
      {isSubjectSheetOpen && (
        <SubjectSheet
          missingSubjects={listMissingSubjects(photos)}
          onSelect={saveSubject}
          onClose={() => setIsSubjectSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
