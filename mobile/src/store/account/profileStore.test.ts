import { delay } from 'es-toolkit';
import { advanceRetries, startOutboxHarness } from '../../../../test/support/outboxHarness';
import { fetchCloudProfile, writeCloudProfile } from '../../services/cloud/cloud.service';
import { getProfile, refreshProfile, saveProfile } from './profileStore';

jest.mock('../../services/cloud/cloud.service');

const CLOUD_PROFILE = { name: 'Name on the server', company: 'Mast Works' };
const EDITED_PROFILE = { name: 'Name on the phone', company: 'Mast Works' };

let harness;

beforeEach(async () => {
  jest.mocked(fetchCloudProfile).mockImplementation(() => delay(1000).then(() => CLOUD_PROFILE));
  jest.mocked(writeCloudProfile).mockResolvedValue();
  harness = await startOutboxHarness();
});

afterEach(() => harness.stop());

test('a new phone takes the profile from the server', async () => {
  await advanceRetries();

  expect(getProfile()).toMatchObject(CLOUD_PROFILE);
});

test('a slow download does not undo an edit made meanwhile', async () => {
  await saveProfile(EDITED_PROFILE);

  await advanceRetries();

  expect(getProfile()).toMatchObject({ ...EDITED_PROFILE, status: 'sent' });
});

test('a refresh keeps an unsent edit', async () => {
  jest.mocked(writeCloudProfile).mockRejectedValue(new Error('Network request failed'));
  await saveProfile(EDITED_PROFILE);

  await Promise.all([refreshProfile(), advanceRetries()]);

  expect(getProfile()).toMatchObject({ ...EDITED_PROFILE, status: 'pending' });
});
