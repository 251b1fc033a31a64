import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from '../types/navigation.types';

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
