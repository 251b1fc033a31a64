import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { CardList } from '../../components/base/CardList';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';
import { sortByDeliveryStatus } from '../../domain/outbox/deliveryState';
import { useRecordList } from '../../hooks/useRecords';
import { warrantyStore } from '../../store/warranty/warrantyStore';
import type { ScreenProps } from '../../types/navigation.types';
import { SessionExpiredBanner } from '../common/SessionExpiredBanner';
import { WarrantyCard } from './WarrantyCard';

export function WarrantiesScreen({ navigation }: ScreenProps<'Warranties'>): ReactElement {
  const records = useRecordList(warrantyStore);
  const warranties = useMemo(() => sortByDeliveryStatus(records), [records]);
  return (
    <Screen
      title="Warranties"
      isScrollable={false}
      footer={
        <Button
          label="Register warranty"
          icon="plus"
          onPress={() => navigation.navigate('WarrantyForm')}
        />
      }
    >
      <CardList
        header={<SessionExpiredBanner />}
        items={warranties}
        renderCard={(warranty) => <WarrantyCard warranty={warranty} />}
        emptyState={
          <EmptyState
            icon="award"
            title="No warranties yet"
            hint="Register one here or from a job’s report, with or without internet."
          />
        }
      />
    </Screen>
  );
}
