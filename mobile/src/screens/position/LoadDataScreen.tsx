import type { ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { CardList } from '../../components/base/CardList';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';
import { SkeletonCards } from '../../components/base/SkeletonCards';
import { SkySummaryCard } from '../../components/sky/SkySummaryCard';
import { getUserMessage } from '../../domain/errors';
import { formatCount, formatDegrees } from '../../domain/format/units';
import { isSkyUnsurveyed } from '../../domain/sky/skySurvey';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBlockageSources } from '../../hooks/useBlockageSources';
import { useJob } from '../../hooks/useJob';
import { loadSourceIntoJob } from '../../store/sky/blockageSources';
import { getBlockageDraft } from '../../store/sky/blockageStore';
import { requestConfirmation, showToast } from '../../store/system/dialogStore';
import type { BlockageSource } from '../../types/blockage.types';
import type { ScreenProps } from '../../types/navigation.types';

const SOURCE_KIND_LABELS: Record<BlockageSource['kind'], string> = {
  thisJob: 'This job, as saved',
  otherJob: 'Earlier job',
  terminal: 'Terminal',
  survey: 'Survey',
};

function describeHeading({ values }: BlockageSource): string | undefined {
  return values.headingSource ? `Heading ${formatDegrees(values.headingDeg ?? null)}` : undefined;
}

async function confirmReplacement(sectorCount: number): Promise<boolean> {
  return (
    sectorCount === 0 ||
    requestConfirmation({
      title: 'Replace the sectors?',
      message: `The loaded values replace this job’s ${formatCount(sectorCount, 'sector')}.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    })
  );
}

export function LoadDataScreen({ navigation, route }: ScreenProps<'LoadData'>): ReactElement {
  const job = useJob(route.params.installationId);
  const { sources, error } = useBlockageSources(job);

  const [loadSource] = useAsyncAction(async (source: BlockageSource) => {
    const isSkyKept = source.kind !== 'thisJob' && isSkyUnsurveyed(source.values);
    if (isSkyKept || (await confirmReplacement(getBlockageDraft(job.id).sectors.length))) {
      await loadSourceIntoJob(job.id, source);
      showToast(`Loaded “${source.title}”`);
      navigation.goBack();
    }
  }, 'Could not load the values');

  return (
    <Screen
      title="Load Data"
      subtitle="Choose the values to start from"
      isScrollable={false}
      toolbar={
        error !== null && (
          <Banner
            tone="caution"
            title="Some values could not be read"
            message={getUserMessage(error)}
          />
        )
      }
    >
      {!sources && error === null && <SkeletonCards />}
      {sources && (
        <CardList
          items={sources}
          emptyState={
            <EmptyState
              icon="download"
              title="Nothing to load yet"
              hint="Earlier jobs with this serial, the connected terminal’s zones and your sky surveys appear here."
              action={{
                label: 'Back to pre-setup',
                variant: 'secondary',
                onPress: navigation.goBack,
              }}
            />
          }
          renderCard={(source) => (
            <SkySummaryCard
              sky={source.values}
              overline={SOURCE_KIND_LABELS[source.kind]}
              title={source.title}
              note={describeHeading(source)}
              recordedAt={source.recordedAt}
              onPress={() => loadSource(source)}
            />
          )}
        />
      )}
    </Screen>
  );
}
