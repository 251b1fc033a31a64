export const WARRANTY_FIELDS = {
  serial: 'UT12345678',
  installDate: '2026-03-31',
  site: 'Harbour office',
  company: 'Northern Ferries',
};
