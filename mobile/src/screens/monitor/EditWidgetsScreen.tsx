import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/base/Button';
import { Screen } from '../../components/base/Screen';
import { WidgetEditor } from '../../components/widgets/WidgetEditor';
import { useWidgetPrefs } from '../../hooks/useWidgetPrefs';
import { playTickHaptic } from '../../services/system/haptics.service';
import { moveWidget, toggleWidget } from '../../store/settings/widgetStore';
import { showErrorDialog } from '../../store/system/dialogStore';
import type { ScreenProps } from '../../types/navigation.types';

export function EditWidgetsScreen({ navigation }: ScreenProps<'EditWidgets'>): ReactElement {
  const prefs = useWidgetPrefs();
  // A failed save remounts the editor, which then shows the saved order again.
  const [failureCount, setFailureCount] = useState(0);
  // The editor measures its rows once, so a new text size remounts it too.
  const { fontScale } = useWindowDimensions();

  function handleSaveError(error: unknown): void {
    setFailureCount((count) => count + 1);
    showErrorDialog('Could not save the layout', error);
  }

  return (
    <Screen
      title="Edit widgets"
      isSingleColumn
      subtitle="Switch on or off, and drag to reorder"
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <WidgetEditor
        key={`${failureCount}-${fontScale}`}
        prefs={prefs}
        onToggle={(widgetId) => toggleWidget(widgetId).catch(handleSaveError)}
        onMove={(widgetId, toIndex) => moveWidget(widgetId, toIndex).catch(handleSaveError)}
        onDragStep={playTickHaptic}
      />
    </Screen>
  );
}
