import { setStringAsync } from 'expo-clipboard';
import { UserFacingError } from '../../domain/errors';
import { showToast } from './dialogStore';

/** Confirms with a toast such as "Link copied". */
export async function copyText(label: string, text: string): Promise<void> {
  if (!(await setStringAsync(text))) {
    throw new UserFacingError('The phone refused access to its clipboard. Try again.');
  }
  showToast(`${label} copied`);
}
