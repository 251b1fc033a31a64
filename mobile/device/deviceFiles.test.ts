import fc from 'fast-check';
import { fakeDisk, resetFakeDisk } from '../../test/phone/fakeDisk';
import { deviceFiles } from './deviceFiles';
import { deviceMediaStore, deviceRecordFiles } from './deviceStorage';

jest.mock('expo-file-system', () => jest.requireActual('../../test/phone/fakeFileSystem'));

const BYTES = Uint8Array.of(10, 11, 12, 13, 14);

const writeCacheFile = (name) => deviceFiles.writeCacheFile(name, BYTES, 'application/pdf');

beforeEach(resetFakeDisk);

test('a cache file keeps the name that the recipient will see', async () => {
  const uri = await writeCacheFile('Tromsø #2 100%.pdf');
  expect(decodeURIComponent(uri.split('/').at(-1))).toBe('Tromsø #2 100%.pdf');
});

test('a cache file with any punctuation in its name can be read back', () =>
  fc.assert(
    fc.asyncProperty(fc.string(), async (siteName) => {
      expect(await deviceFiles.readBytes(await writeCacheFile(`${siteName}.pdf`))).toEqual(BYTES);
    }),
  ));

test('two cache files of one name do not replace each other', async () => {
  expect(await writeCacheFile('report.pdf')).not.toBe(await writeCacheFile('report.pdf'));
});

test('a byte source reads ranges in any order, and stops at the end', async () => {
  const source = await deviceFiles.openByteSource(await writeCacheFile('log.csv'));
  expect(source.sizeBytes).toBe(5);
  expect(await source.readRange(3, 10)).toEqual(Uint8Array.of(13, 14));
  expect(await source.readRange(0, 2)).toEqual(Uint8Array.of(10, 11));
});

test('a closed byte source rejects a read', async () => {
  const source = await deviceFiles.openByteSource(await writeCacheFile('log.csv'));
  source.close();
  await expect(source.readRange(0, 1)).rejects.toThrow('after close()');
});

describe('with a record, a photo, a cached font and two cache files', () => {
  let retainedUri;

  beforeEach(async () => {
    await deviceRecordFiles.writeText('job', 'ab');
    await deviceMediaStore.put('user/photo.jpg', Uint8Array.of(1, 2, 3), 'image/jpeg');
    fakeDisk.files.set('/app/cache/ExponentAsset-font.ttf', BYTES);
    await writeCacheFile('shared.pdf');
    retainedUri = await writeCacheFile('queued.pdf');
  });

  test('measureStorage counts each kind', async () => {
    const expectedUsage = { recordBytes: 2, mediaBytes: 3, cacheBytes: 10 };
    expect(await deviceFiles.measureStorage()).toEqual(expectedUsage);
  });

  test('clearCache deletes only the cache file that is not retained', async () => {
    await deviceFiles.clearCache([retainedUri.replace('file://', 'file:///private')]);
    const names = [...fakeDisk.files.keys()].map((path) => path.split('/').at(-1));
    expect(names).toEqual(['job', 'photo.jpg', 'ExponentAsset-font.ttf', 'queued.pdf']);
  });
});
