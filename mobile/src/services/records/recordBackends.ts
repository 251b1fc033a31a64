import AsyncStorage from '@react-native-async-storage/async-storage';
import type { RecordBackends } from '../../types/record.types';
import { getPorts } from '../ports.service';

export function getRecordBackends(): RecordBackends {
  return { keyValueStore: AsyncStorage, fileStore: getPorts().recordFiles };
}
