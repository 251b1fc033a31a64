import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Sheet } from '../../components/base/Sheet';
import { HeadingCard } from '../../components/position/HeadingCard';
import { roundHeading } from '../../domain/sky/blockageDraft';
import { usePermission } from '../../hooks/usePermission';
import { usePhoneLevel } from '../../hooks/usePhoneLevel';
import { usePositionLookup } from '../../hooks/usePositionLookup';
import { useSky } from '../../hooks/useSky';
import type { SkyTarget } from '../../types/routes/sky.types';

interface PhoneHeadingSheetProps {
  target: SkyTarget;
  /** Receives the heading from true north. */
  onConfirm: (headingDeg: number) => void;
  onClose: () => void;
}

export function PhoneHeadingSheet({
  target,
  onConfirm,
  onClose,
}: PhoneHeadingSheetProps): ReactElement {
  usePermission('location', { shouldRequestOnMount: true });
  const isSearching = usePositionLookup(target);
  const { declinationDeg } = useSky(target);
  const { isUnavailable, sample } = usePhoneLevel();
  const headingDeg =
    sample && declinationDeg !== null
      ? roundHeading(sample.magneticHeadingDeg + declinationDeg)
      : null;

  function explainMissingHeading(): string {
    if (isUnavailable) {
      return 'This phone gives no compass reading. Type the heading instead.';
    }
    return declinationDeg === null && !isSearching
      ? 'True north needs the site position. Set it first, or type the heading.'
      : 'Finding true north…';
  }

  return (
    <Sheet
      title="Measure the heading"
      onClose={onClose}
      footer={
        headingDeg !== null && (
          <Button label="Use this heading" onPress={() => onConfirm(headingDeg)} />
        )
      }
    >
      <AppText>
        Hold the phone flat, its top edge pointing the same way as the antenna’s front. Step away
        from steel: it swings a compass.
      </AppText>
      {headingDeg === null ? (
        <Banner tone="neutral" icon="compass" message={explainMissingHeading()} />
      ) : (
        <HeadingCard
          sourceLabel="Phone compass"
          heading={{ source: 'phone', headingDeg, northReference: 'true' }}
          targetDeg={null}
        />
      )}
    </Sheet>
  );
}
