import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';
import { isSkyUnsurveyed } from '../../domain/sky/skySurvey';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecord } from '../../hooks/useRecords';
import { useSurveyStartAction } from '../../hooks/useSurveyStartAction';
import { deleteSurvey, surveyStore, updateSurvey } from '../../store/sky/surveyStore';
import { requestConfirmation } from '../../store/system/dialogStore';
import { surveySchema } from '../../types/blockage.types';
import type { ScreenProps } from '../../types/navigation.types';
import { FieldSheet } from './FieldSheet';
import { MissingPositionBanner } from './MissingPositionBanner';
import { SectorSheet } from './SectorSheet';
import { SkyEditor } from './SkyEditor';
import { SurveyStart } from './SurveyStart';

export function SurveyScreen({ navigation, route }: ScreenProps<'Survey'>): ReactElement {
  const target = route.params;
  const survey = useRecord(surveyStore, target.surveyId);
  const [sheet, setSheet] = useState<'sector' | 'name' | null>(null);
  const startAction = useSurveyStartAction(target, () => setSheet('sector'));

  const [removeSurvey] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this survey?',
      message: 'Its sectors and photos go from this phone. Jobs that loaded it keep their copy.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteSurvey(target.surveyId);
      navigation.goBack();
    }
  }, 'Could not delete the survey');

  if (!survey) {
    return (
      <Screen title="Sky survey">
        <EmptyState icon="trash-2" title="Survey deleted" hint="Go back to choose another." />
      </Screen>
    );
  }

  const isUnsurveyed = isSkyUnsurveyed(survey);
  return (
    <Screen
      title={survey.name}
      subtitle="Saved on this phone"
      headerActions={
        <>
          <IconButton label="Rename spot" icon="edit-2" onPress={() => setSheet('name')} />
          <IconButton label="Delete survey" icon="trash-2" onPress={removeSurvey} />
        </>
      }
      footer={
        isUnsurveyed ? (
          <Button {...startAction} />
        ) : (
          <Button label="Done" onPress={navigation.goBack} />
        )
      }
    >
      <MissingPositionBanner target={target} />
      {isUnsurveyed ? (
        <SurveyStart target={target} onTypeSector={() => setSheet('sector')} />
      ) : (
        <SkyEditor target={target} />
      )}
      {sheet === 'sector' && <SectorSheet target={target} onClose={() => setSheet(null)} />}
      {sheet === 'name' && (
        <FieldSheet
          title="Rename spot"
          field={{ label: 'Name', placeholder: 'Garage roof', selectTextOnFocus: true }}
          schema={surveySchema.shape.name}
          initialText={survey.name}
          onSave={(name) => updateSurvey(survey.id, () => ({ name }))}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
