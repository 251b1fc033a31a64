import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { IconButton } from '../../components/base/Button';
import { Row } from '../../components/base/Layout';
import { EditableSkyChart } from '../../components/sky/EditableSkyChart';
import { ForecastCard } from '../../components/sky/ForecastCard';
import { formatSector } from '../../domain/sky/skyLabels';
import { useSectorDrag } from '../../hooks/useSectorDrag';
import { createStyleHook, RADIUS, SPACE, TARGET_SIZE } from '../../theme';
import type { SkyTarget } from '../../types/routes/sky.types';

interface SkyChartEditorProps {
  target: SkyTarget;
  selectedId: string | undefined;
  onSelect: (sectorId: string | undefined) => void;
  /** Without an id, opens a new sector. */
  onOpenSector: (sectorId?: string) => void;
}

/** The chart with its live forecast. A drag renders only this card, and is stored on release. */
export function SkyChartEditor({
  target,
  selectedId,
  onSelect,
  onOpenSector,
}: SkyChartEditorProps): ReactElement {
  const styles = useStyles();
  const { sky, previewDrag, commitDrag, undoDrag } = useSectorDrag(target, selectedId);
  const selectedSector = sky.sectors.find((sector) => sector.id === selectedId);
  return (
    <ForecastCard sky={sky}>
      <EditableSkyChart
        sky={sky}
        selectedSector={selectedSector}
        onSelect={onSelect}
        onPreview={previewDrag}
        onCommit={commitDrag}
      />
      {sky.sectors.length > 0 && (
        <Row style={styles.toolbar}>
          <AppText
            variant={selectedSector ? 'monoSmall' : 'caption'}

            style={styles.selection}
          >
            {selectedSector ? formatSector(selectedSector) : 'Tap a sector, then drag its handles.'}
          </AppText>
          {undoDrag && (
            <IconButton label="Undo drag" icon="rotate-ccw" color="action" onPress={undoDrag} />
          )}
          {selectedSector && (
            <IconButton
              label="Edit sector"
              icon="edit-2"
              color="action"
              onPress={() => onOpenSector(selectedSector.id)}
            />
          )}
          <IconButton label="New sector" icon="plus" color="action" onPress={onOpenSector} />
        </Row>
      )}
    </ForecastCard>
  );
}

const useStyles = createStyleHook((palette) => ({
  toolbar: {
    gap: 0,
    minHeight: TARGET_SIZE.standard,
    marginHorizontal: SPACE.x2,
    paddingLeft: SPACE.x3,
    borderRadius: RADIUS.control,
    backgroundColor: palette.inset,
  },
  selection: { flex: 1 },
}));
