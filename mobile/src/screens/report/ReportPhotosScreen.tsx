import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Button, ButtonRow } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { Grid } from '../../components/base/Layout';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Panes } from '../../components/base/Panes';
import { Screen } from '../../components/base/Screen';
import { PHOTO_SUBJECTS } from '../../constants/photoSubjects';
import { getPhotoTitle, listMissingSubjects, listPhotos } from '../../domain/report/reportPhotos';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useReport } from '../../hooks/useReport';
import { importFromLibrary, showPhotoLimitDialog } from '../../store/report/photoImportStore';
import { SPACE, useWidthBand } from '../../theme';
import type { ScreenProps } from '../../types/navigation.types';
import { MAX_PHOTO_COUNT, type PhotoSubject } from '../../types/report.types';
import { ImportProgress } from './ImportProgress';
import { PhotoImage } from './PhotoImage';

export function ReportPhotosScreen({
  navigation,
  route,
}: ScreenProps<'ReportPhotos'>): ReactElement {
  const { installationId } = route.params;
  const photos = listPhotos(useReport(installationId));
  const isWide = useWidthBand() === 'wide';
  const isFull = photos.length >= MAX_PHOTO_COUNT;
  const missingSubjects = listMissingSubjects(photos);
  const [addFromLibrary, isAdding] = useAsyncAction(
    () => importFromLibrary(installationId, null),
    'Could not add the photos',
  );

  function openCamera(subject: PhotoSubject | null): void {
    if (isFull) {
      showPhotoLimitDialog();
    } else {
      navigation.navigate('ReportCamera', { installationId, subject, replacedId: null });
    }
  }

  return (
    <Screen
      title="Photos"
      subtitle={`${photos.length} of ${MAX_PHOTO_COUNT} photos`}
      footer={
        <>
          <ImportProgress />
          <ButtonRow>
            <Button
              label="From library"
              icon="image"
              variant="secondary"
              isFlexible
              isBusy={isAdding}
              onPress={addFromLibrary}
            />
            <Button
              label="Take photos"
              icon="camera"
              isFlexible
              onPress={() => openCamera(missingSubjects[0] ?? null)}
            />
          </ButtonRow>
        </>
      }
    >
      <Panes>
        {photos.length > 0 && (
          <Grid columnCount={isWide && isFull ? 4 : 2}>
            {photos.map((photo, index) => (
              <Card
                key={photo.key}
                accessibleName={getPhotoTitle(photo, index)}
                onPress={() =>
                  navigation.navigate('ReportPhoto', { installationId, photoId: photo.id })
                }
                style={styles.tile}
              >
                <PhotoImage photoKey={photo.key} />
                <AppText variant="strong">{getPhotoTitle(photo, index)}</AppText>
                {photo.caption !== '' && (
                  <AppText variant="caption" color="textSecondary">
                    {photo.caption}
                  </AppText>
                )}
              </Card>
            ))}
          </Grid>
        )}
        {!isFull && (
          <>
            <AppText variant="caption" color="textSecondary">
              Keep people, their papers and number plates out of the picture.
            </AppText>
            <ListGroup title="Suggested subjects">
              {missingSubjects.map((subject) => (
                <ListRow
                  key={subject}
                  {...PHOTO_SUBJECTS[subject]}
                  accessory={<Icon name="camera" color="action" />}
                  onPress={() => openCamera(subject)}
                />
              ))}
            </ListGroup>
          </>
        )}
      </Panes>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACE.x1, padding: SPACE.x2 },
});
