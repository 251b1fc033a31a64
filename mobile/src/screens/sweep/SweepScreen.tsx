import { useState, type ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';
import { usePermission } from '../../hooks/usePermission';
import { usePositionLookup } from '../../hooks/usePositionLookup';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { useSensor } from '../../hooks/useSensor';
import { useSky } from '../../hooks/useSky';
import { useSkylineTracer } from '../../hooks/useSkylineTracer';
import { useSweep } from '../../hooks/useSweep';
import { watchCompass } from '../../services/system/orientation.service';
import type { ScreenProps } from '../../types/navigation.types';
import { PermissionBanner } from '../common/PermissionBanner';
import { SightingControls } from './SightingControls';
import { SweepControls } from './SweepControls';
import { SweepReadout } from './SweepReadout';
import { SweepViewfinder } from './SweepViewfinder';
import { TrueNorthSheet } from './TrueNorthSheet';

export function SweepScreen({ navigation, route }: ScreenProps<'Sweep'>): ReactElement {
  const target = route.params;
  const sweep = useSweep(target);
  const sky = useSky(target);
  const tracer = useSkylineTracer();
  const hasCamera = usePermission('camera', { shouldRequestOnMount: true }).state === 'granted';
  // Android shows one permission prompt at a time, so this request follows the camera's.
  const hasLocation =
    usePermission('location', { shouldRequestOnMount: hasCamera }).state === 'granted';
  const compass = useSensor(watchCompass, { isEnabled: hasLocation }).sample;
  const [isNorthHelpOpen, setIsNorthHelpOpen] = useState(false);
  const [landmarkBearingDeg, setLandmarkBearingDeg] = useState<number | null>(null);
  usePositionLookup(target);
  useScreenAwake();

  if (!hasCamera || tracer.isUnavailable) {
    return (
      <Screen
        title="Sky sweep"
        isSingleColumn
        footer={<Button label="Type the sectors instead" onPress={navigation.goBack} />}
      >
        <PermissionBanner
          name="camera"
          message="The sweep needs the camera. You can type each obstruction instead."
        />
        {tracer.isUnavailable && (
          <EmptyState
            icon="compass"
            title="No motion sensors"
            hint="This phone cannot tell where its camera points. You can type each obstruction instead."
          />
        )}
      </Screen>
    );
  }

  return (
    <SweepViewfinder
      header={
        <SweepReadout
          sky={sky}
          sweep={sweep}
          aim={tracer.aim}
          activeStroke={tracer.activeStroke}
          compass={compass}
          onClose={navigation.goBack}
          onOpenNorthHelp={hasLocation ? () => setIsNorthHelpOpen(true) : undefined}
        />
      }
    >
      {landmarkBearingDeg === null ? (
        <SweepControls
          target={target}
          tracer={tracer}
          hasStrokes={sweep.strokes.length > 0}
          onFinish={navigation.goBack}
        />
      ) : (
        <SightingControls
          target={target}
          aim={tracer.aim}
          landmarkBearingDeg={landmarkBearingDeg}
          onClose={() => setLandmarkBearingDeg(null)}
        />
      )}
      {isNorthHelpOpen && (
        <TrueNorthSheet
          target={target}
          declinationDeg={sky.declinationDeg}
          sightedOffsetDeg={sweep.sightedOffsetDeg}
          compass={compass}
          onStartSighting={setLandmarkBearingDeg}
          onClose={() => setIsNorthHelpOpen(false)}
        />
      )}
    </SweepViewfinder>
  );
}
