import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { NumberedRow } from '../../components/base/NumberedRow';
import { Screen } from '../../components/base/Screen';
import { IconList } from '../../components/support/IconList';
import { SceneCard } from '../../components/support/SceneCard';
import { GUIDE_LIST_TITLES, GUIDES } from '../../constants/guides/guides';
import type { ScreenProps } from '../../types/navigation.types';

export function GuideScreen({ route }: ScreenProps<'Guide'>): ReactElement {
  const { title, summary, scene, suitability, tools, steps, makerFigures } =
    GUIDES[route.params.guideId];
  return (
    <Screen title={title}>
      <SceneCard scene={scene}>
        <AppText>{summary}</AppText>
      </SceneCard>
      {suitability && (
        <IconList title={GUIDE_LIST_TITLES.suitability} icon="check" items={suitability} />
      )}
      {tools && <IconList title={GUIDE_LIST_TITLES.tools} icon="tool" items={tools} />}
      {steps.map((step, index) => (
        <SceneCard key={step.title} scene={step.scene}>
          <NumberedRow number={index + 1}>
            <AppText role="heading" variant="heading">
              {step.title}
            </AppText>
          </NumberedRow>
          {step.warning !== undefined && <Banner tone="caution" message={step.warning} />}
          <AppText>{step.text}</AppText>
        </SceneCard>
      ))}
      <IconList title={GUIDE_LIST_TITLES.makerFigures} icon="book" items={makerFigures} />
    </Screen>
  );
}
