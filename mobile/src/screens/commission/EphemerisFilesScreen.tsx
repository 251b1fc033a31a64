import type { ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Screen } from '../../components/base/Screen';
import { EphemerisFileCard } from '../../components/commission/EphemerisFileCard';
import { NoEphemerisState } from '../../components/commission/NoEphemerisState';
import { useSelectedEphemeris } from '../../hooks/useSelectedEphemeris';
import type { ScreenProps } from '../../types/navigation.types';
import { EphemerisSources } from './EphemerisSources';

/** Keeps a file on the phone ahead of a job, because a site has no internet before commissioning. */
export function EphemerisFilesScreen({ navigation }: ScreenProps<'EphemerisFiles'>): ReactElement {
  const { file, nowMs, pickAction } = useSelectedEphemeris();
  return (
    <Screen
      title="Ephemeris file"
      subtitle="Get it while you have internet"
      isSingleColumn
      footer={
        file ? <Button label="Done" onPress={navigation.goBack} /> : <Button {...pickAction} />
      }
    >
      {file ? (
        <>
          <EphemerisFileCard file={file} nowMs={nowMs} />
          <Banner
            icon="smartphone"
            message="Saved on this phone. Step 3 of each job uploads it, with no internet."
          />
        </>
      ) : (
        <NoEphemerisState />
      )}
      <EphemerisSources onPickFile={file && pickAction.onPress} />
    </Screen>
  );
}
