import { countBytesUnder, fakeDisk, resetFakeDisk } from '../../test/phone/fakeDisk';
import { getUserMessage } from '../src/domain/errors';
import { deviceMediaStore, deviceRecordFiles } from './deviceStorage';

jest.mock('expo-file-system', () => jest.requireActual('../../test/phone/fakeFileSystem'));

const PHOTO_KEY = 'user-1/photos/roof.jpg';
const PHOTO_BYTES = Uint8Array.of(1, 2, 3);

beforeEach(resetFakeDisk);

describe('deviceMediaStore', () => {
  test('reads back a value under a nested key', async () => {
    await deviceMediaStore.put(PHOTO_KEY, PHOTO_BYTES, 'image/jpeg');
    expect(await deviceMediaStore.get(PHOTO_KEY)).toEqual(PHOTO_BYTES);
  });

  test('keeps media in the documents directory, which the system never empties', async () => {
    expect(await deviceMediaStore.url(PHOTO_KEY)).toBe(`file:///app/documents/media/${PHOTO_KEY}`);
  });

  test('returns null for a deleted key', async () => {
    await deviceMediaStore.put(PHOTO_KEY, PHOTO_BYTES, 'image/jpeg');
    await deviceMediaStore.delete(PHOTO_KEY);
    expect(await deviceMediaStore.get(PHOTO_KEY)).toBeNull();
  });

  test('deletes a missing key without an error', async () => {
    await expect(deviceMediaStore.delete(PHOTO_KEY)).resolves.toBeUndefined();
  });

  test('rejects a key that leaves its directory', async () => {
    await expect(deviceMediaStore.get('../records/job')).rejects.toThrow('leaves');
  });

  describe('on a full disk', () => {
    let putError;

    beforeEach(async () => {
      await deviceMediaStore.put(PHOTO_KEY, PHOTO_BYTES, 'image/jpeg');
      fakeDisk.capacityBytes = 5;
      const put = deviceMediaStore.put(PHOTO_KEY, new Uint8Array(100), 'image/jpeg');
      putError = await put.catch((error) => error);
    });

    test('rejects with an error that the user sees as out of storage', () => {
      expect(getUserMessage(putError)).toMatch('out of storage');
    });

    test('keeps the previous value', async () => {
      expect(await deviceMediaStore.get(PHOTO_KEY)).toEqual(PHOTO_BYTES);
    });

    test('frees the space of the partial write', () => {
      expect(countBytesUnder('')).toBe(PHOTO_BYTES.length);
    });
  });
});

describe('deviceRecordFiles', () => {
  test('lists nothing on a fresh install', async () => {
    expect(await deviceRecordFiles.listNames()).toEqual([]);
  });

  test('keeps a percent-encoded name and non-ASCII text', async () => {
    await deviceRecordFiles.writeText('user%2Fjob.1', 'Tromsø 屋上 📡');
    expect(await deviceRecordFiles.listNames()).toEqual(['user%2Fjob.1']);
    expect(await deviceRecordFiles.readText('user%2Fjob.1')).toBe('Tromsø 屋上 📡');
  });

  describe.each([
    [0, 'old'],
    [1, 'old'],
    [2, 'old'],
    [3, 'new'],
    [4, 'new'],
  ])('killed after %i disk changes of an overwrite', (changeCount, expectedText) => {
    beforeEach(async () => {
      await deviceRecordFiles.writeText('job', 'old');
      fakeDisk.remainingChangeCount = changeCount;
      await expect(deviceRecordFiles.writeText('job', 'new')).rejects.toThrow('killed');
      fakeDisk.remainingChangeCount = Infinity;
    });

    test(`reads the whole ${expectedText} record`, async () => {
      expect(await deviceRecordFiles.listNames()).toEqual(['job']);
      expect(await deviceRecordFiles.readText('job')).toBe(expectedText);
    });

    test('accepts the next write', async () => {
      await deviceRecordFiles.writeText('job', 'next');
      expect(await deviceRecordFiles.readText('job')).toBe('next');
    });

    test('does not restore the record after its deletion', async () => {
      await deviceRecordFiles.deleteFile('job');
      expect(await deviceRecordFiles.listNames()).toEqual([]);
    });
  });
});
