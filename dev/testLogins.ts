import type { Role } from '@boresight/shared/role';
import type { Credentials } from './appBridge';

/** Accounts that `npm run dev` creates in the Auth emulator. */
export const TEST_LOGINS: (Credentials & { role: Role; title: string })[] = [
  {
    role: 'installer',
    title: 'an installer',
    email: 'installer@example.com',
    password: 'boresight-dev',
  },
  {
    role: 'advanced',
    title: 'a senior installer',
    email: 'senior@example.com',
    password: 'boresight-dev',
  },
];
