import type { ReactElement } from 'react';
import { Screen } from '../../components/base/Screen';
import { getRemedy } from '../../domain/support/troubleshootingTree';
import type { ScreenProps } from '../../types/navigation.types';
import { LiveStatusRow } from './LiveStatusRow';
import { RemedyDetails, RemedyMainAction } from './RemedyDetails';

export function RemedyScreen({ route }: ScreenProps<'Remedy'>): ReactElement {
  const remedy = getRemedy(route.params.title);
  return (
    <Screen
      title="What to do"
      toolbar={<LiveStatusRow />}
      footer={<RemedyMainAction remedy={remedy} />}
    >
      <RemedyDetails remedy={remedy} />
    </Screen>
  );
}
