import type { Role } from '@boresight/shared/role';

export const ROLE_DESCRIPTIONS: Record<Role, { label: string; summary: string }> = {
  installer: {
    label: 'Installer',
    summary: 'Installs, monitors and reports.',
  },
  advanced: {
    label: 'Senior installer',
    summary: 'Also changes the connection box Wi-Fi, reboots terminals and assigns roles.',
  },
};
