import { CLOUD_LIMITS } from '@boresight/shared/cloudApi';
import { delay, noop } from 'es-toolkit';
import { FunctionsError } from 'firebase/functions';
import { AppState } from 'react-native';
import {
  advanceRetries,
  flushPromises,
  startOutboxHarness,
} from '../../../../test/support/outboxHarness';
import { WARRANTY_FIELDS } from '../../../../test/support/warrantyFixtures';
import { saveMedia } from '../media/mediaQueueStore';
import { listRecords } from '../records/recordStore';
import { runTransaction } from '../records/transaction';
import {
  queueReportShare,
  queueShareRevocation,
  reportShareStore,
} from '../report/reportShareStore';
import {
  queueWarranties,
  stageWarrantySerialChange,
  warrantyStore,
} from '../warranty/warrantyStore';
import { retryItem } from './itemDelivery';

const mockServer = jest.fn();

jest.mock('firebase/functions', () => ({
  ...jest.requireActual('firebase/functions'),
  httpsCallable: (_functions, name) => async (request) => ({
    data: await mockServer(name, request),
  }),
}));

// The real digest resolves on a worker thread, which fake timers do not wait for.
jest.mock('../../services/crypto.service', () => ({
  ...jest.requireActual('../../services/crypto.service'),
  computeSha256Hex: async () => 'sha256',
}));

let harness;

beforeEach(async () => {
  mockServer.mockReset();
  harness = await startOutboxHarness();
});

afterEach(() => harness.stop());

describe('a warranty', () => {
  const NEW_SERIAL = 'UT87654321';
  const acceptWarranty = async (_name, { warrantyId }) => ({ id: warrantyId });
  const rejectWith = (code, details) => () => Promise.reject(new FunctionsError(code, '', details));
  const refuseWarranty = rejectWith('invalid-argument', { refusalReason: 'invalidRequest' });
  const getWarranty = () => listRecords(warrantyStore)[0];

  async function queueWarranty(handleRequest) {
    mockServer.mockImplementation(handleRequest);
    await queueWarranties([WARRANTY_FIELDS], 'job');
    await flushPromises();
  }

  function changeSerial(previousSerial, serial, installationId = 'job') {
    return runTransaction((transaction) =>
      stageWarrantySerialChange(transaction, installationId, previousSerial, serial),
    );
  }

  test.each([
    ['timeouts', () => new Promise(noop)],
    ['network faults', rejectWith('internal')],
    ['failed token refreshes', rejectWith('unauthenticated')],
    ['platform faults', rejectWith('permission-denied')],
    ['replies that are not ours', async () => 'login required'],
  ])('stays pending through %s', async (_description, handleRequest) => {
    await queueWarranty(handleRequest);

    await advanceRetries(10);

    expect(mockServer.mock.calls.length).toBeGreaterThan(10);
    expect(getWarranty().status).toBe('pending');
  });

  test('fails with the reason after three refusals', async () => {
    await queueWarranty(refuseWarranty);

    await advanceRetries(10);

    expect(mockServer).toHaveBeenCalledTimes(3);
    expect(getWarranty()).toMatchObject({ status: 'failed', failureReason: 'invalidRequest' });
  });

  test('is sent when the user retries it after a failure', async () => {
    await queueWarranty(refuseWarranty);
    await advanceRetries(3);
    mockServer.mockImplementation(acceptWarranty);

    await retryItem(warrantyStore, getWarranty().id);
    await flushPromises();

    expect(getWarranty().status).toBe('sent');
  });

  test('is sent at once when the app returns to the foreground', async () => {
    await queueWarranty(rejectWith('internal'));
    mockServer.mockImplementation(acceptWarranty);
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    emitAppState('background');
    emitAppState('active');
    await flushPromises();

    expect(getWarranty().status).toBe('sent');
  });

  test('is not sent while Firebase holds another account', async () => {
    harness.ports.firebase.auth.currentUser = { uid: 'other' };

    await queueWarranty(acceptWarranty);
    await advanceRetries();

    expect(mockServer).not.toHaveBeenCalled();
  });

  test('is sent again when its serial changes during the request', async () => {
    await queueWarranty((...call) => delay(1000).then(() => acceptWarranty(...call)));

    await changeSerial(WARRANTY_FIELDS.serial, NEW_SERIAL);
    await advanceRetries();

    expect(mockServer.mock.lastCall[1]).toMatchObject({ serial: NEW_SERIAL, revision: 2 });
    expect(getWarranty()).toMatchObject({ status: 'sent', serial: NEW_SERIAL });
  });

  test('is only flagged when its serial changes after it was sent', async () => {
    await queueWarranty(acceptWarranty);

    await changeSerial(WARRANTY_FIELDS.serial, NEW_SERIAL);

    expect(getWarranty()).toMatchObject({ ...WARRANTY_FIELDS, changedSerial: NEW_SERIAL });
  });

  test('loses its flag when the serial changes back', async () => {
    await queueWarranty(acceptWarranty);

    await changeSerial(WARRANTY_FIELDS.serial, NEW_SERIAL);
    await changeSerial(NEW_SERIAL, WARRANTY_FIELDS.serial);

    expect(getWarranty().changedSerial).toBeNull();
  });

  test('ignores a serial change in another job', async () => {
    await queueWarranty(rejectWith('internal'));

    await changeSerial(WARRANTY_FIELDS.serial, NEW_SERIAL, 'otherJob');

    expect(getWarranty().serial).toBe(WARRANTY_FIELDS.serial);
  });
});

describe('a report share', () => {
  const getShare = () => listRecords(reportShareStore)[0];
  const listCallNames = () => mockServer.mock.calls.map(([name]) => name);

  async function queueShare(sizeBytes, missingPartIndexes) {
    mockServer.mockImplementation(async (_name, { reportId, partIndex }) => {
      await delay(1000);
      return { missingPartIndexes, reportId, partIndex, url: 'https://link.test/1', expiresAt: 1 };
    });
    await saveMedia({ key: 'a.pdf', mime: 'application/pdf', bytes: new Uint8Array(sizeBytes) });
    await queueReportShare('job', { id: 'revision', pdfKey: 'a.pdf', fileName: 'a.pdf' });
  }

  test('sends only the parts that the server lacks', async () => {
    await queueShare(2 * CLOUD_LIMITS.reportPartBytes + 3, [2]);

    await advanceRetries();

    expect(listCallNames()).toEqual(['startReportUpload', 'uploadReportPart', 'shareReport']);
    expect(mockServer.mock.calls[1][1]).toMatchObject({ partIndex: 2, base64: 'AAAA' });
  });

  test('is queued once for each revision', async () => {
    await queueShare(3, [0]);
    await queueShare(3, [0]);

    expect(listRecords(reportShareStore)).toHaveLength(1);
  });

  test('stops when it is cancelled, and tells the server', async () => {
    await queueShare(3, [0]);

    await queueShareRevocation(getShare().id);
    await advanceRetries();

    expect(listCallNames()).toEqual(['startReportUpload', 'revokeReport']);
    expect(getShare()).toBeUndefined();
  });

  test('fails without a request when the PDF is over the limit', async () => {
    await queueShare(CLOUD_LIMITS.reportBytes + 1, []);

    await advanceRetries(3);

    expect(mockServer).not.toHaveBeenCalled();
    expect(getShare()).toMatchObject({ status: 'failed', failureReason: 'fileTooLarge' });
  });
});
