import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';
import { DeliveryList } from '../../components/outbox/DeliveryList';
import { sortByUrgency } from '../../domain/outbox/deliveryState';
import { useRecordList } from '../../hooks/useRecords';
import { warrantyStore } from '../../store/warrantyStore';
import type { ScreenProps } from '../../types/navigation.types';
import { SessionExpiredBanner } from '../account/SessionExpiredBanner';
import { WarrantyCard } from './WarrantyCard';

export function WarrantiesScreen({ navigation }: ScreenProps<'Warranties'>): ReactElement {
  const records = useRecordList(warrantyStore);
  const warranties = useMemo(() => sortByUrgency(records), [records]);
  const isEmpty = warranties.length === 0;
  return (
    <Screen
      title="Warranties"
      isScrollable={isEmpty}
      footer={
        <Button
          label="Register a warranty"
          icon="plus"
          onPress={() => navigation.navigate('WarrantyForm')}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          icon="shield"
          title="No warranties yet"
          hint="Register one here or from a job’s report, with or without internet."
        />
      ) : (
        <DeliveryList
          header={<SessionExpiredBanner />}
          items={warranties}
          renderCard={(warranty) => <WarrantyCard warranty={warranty} />}
        />
      )}
    </Screen>
  );
}
