import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { WidgetId, WidgetPref } from '../../types/widget.types';
import { DraggableRow, ROW_GAP } from './DraggableRow';
import { WidgetSwitch } from './WidgetSwitch';

const MIN_ROW_HEIGHT = 60;

interface WidgetEditorProps {
  prefs: readonly WidgetPref[];
  onToggle: (widgetId: WidgetId) => void;
  onMove: (widgetId: WidgetId, toIndex: number) => void;
  /** Called each time a dragged row passes another. */
  onDragStep: () => void;
}

export function WidgetEditor({
  prefs,
  onToggle,
  onMove,
  onDragStep,
}: WidgetEditorProps): ReactElement {
  const order = useSharedValue(prefs.map(({ widget }) => widget));
  // All rows take the tallest one's height, so large text keeps the drag's arithmetic valid.
  const [rowHeight, setRowHeight] = useState(MIN_ROW_HEIGHT);

  useEffect(() => order.set(prefs.map(({ widget }) => widget)), [order, prefs]);

  return (
    <View style={{ height: prefs.length * (rowHeight + ROW_GAP) }}>
      {prefs.map((pref, index) => (
        <DraggableRow
          key={pref.widget}
          widgetId={pref.widget}
          order={order}
          height={rowHeight}
          onDragStep={onDragStep}
          onDrop={onMove}
        >
          <WidgetSwitch
            pref={pref}
            onToggle={() => onToggle(pref.widget)}
            onMoveBy={(offset) => onMove(pref.widget, index + offset)}
            onHeightChange={(height) => setRowHeight((tallest) => Math.max(tallest, height))}
          />
        </DraggableRow>
      ))}
    </View>
  );
}
