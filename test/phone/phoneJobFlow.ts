import { screen, waitFor } from '@testing-library/react-native/pure';
import { logStore } from '../../mobile/src/store/logs/logStore';
import { listRecords } from '../../mobile/src/store/records/recordStore';
import { FAKE_LOGIN } from './fakeFetch';
import { fillField, findHeading, pressControl } from './phoneDriver';

async function continueTo(title, buttonName = 'Continue') {
  await pressControl(buttonName);
  await findHeading(title);
}

export async function signIn() {
  await fillField('E-mail', FAKE_LOGIN.email);
  await fillField('Password', FAKE_LOGIN.password);
  await pressControl('Sign in');
}

export async function connectTerminal() {
  await pressControl('Connect terminal');
  await pressControl('Connect');
  await screen.findAllByRole('button', { name: 'Online' });
}

export async function downloadLog() {
  await pressControl('Logs', 'tab');
  await pressControl('Logs on the terminal');
  await pressControl(/status-hot-day/, 'checkbox');
  await pressControl('Download log');
  await waitFor(() => expect(listRecords(logStore)).toHaveLength(1));
}

/** The connected terminal supplies the antenna and the serial. */
export async function prepareJob() {
  await pressControl('Installations', 'tab');
  await pressControl('New installation');
  await pressControl('I have checked these hazards');
  await continueTo('Mount type');
  await pressControl(undefined, 'radio');
  await continueTo('Serial number');
  await continueTo('Connection box');
  await pressControl(undefined, 'radio');
  await continueTo('Blockage pre-setup');
}

export async function positionAntenna() {
  await continueTo('Obstruction scan');
  await pressControl('Type a sector');
  await fillField('From azimuth', '350');
  await fillField('To azimuth', '20');
  await fillField('Top elevation', '30');
  await pressControl('Add sector');
  await findHeading('Obstruction scan');
  await pressControl('The rest is clear');
  await waitFor(() => expect(screen.queryByText('The rest is clear')).toBeNull());
  await continueTo('Blockage settings');
  await pressControl('Save');
  await screen.findByText('Saved on this phone');
  await continueTo('Tilt and heading');
  await continueTo(/LTE/, /Continue/);
  await continueTo('Ephemeris', /Continue/);
}

export async function commissionTerminal() {
  await pressControl('Choose a file');
  await pressControl('Upload and commission');
  await continueTo('Installation report', 'Continue to report');
}

export async function generateReport(siteName) {
  await continueTo('Photos', /^Photos/);
  await pressControl('From library');
  await screen.findByText(/1 of 12/);
  await continueTo('Installation report', 'Back');
  await fillField('Site name', siteName);
  await pressControl('Generate PDF');
  await screen.findByRole('button', { name: 'View PDF' });
}
