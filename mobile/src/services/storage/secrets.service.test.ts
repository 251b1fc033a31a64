import fc from 'fast-check';
import { createSecretStorage } from './secrets.service';

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';

function createKeychain() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    removeItem: async (key) => void items.delete(key),
    setItem: jest.fn(async (key, value) => {
      expect(key).toMatch(/^[\w.-]+$/);
      expect(Buffer.byteLength(value)).toBeLessThanOrEqual(2048);
      items.set(key, value);
    }),
  };
}

test('any value round-trips within the keychain’s limits', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), fc.nat(500), async (text, repeatCount) => {
      const storage = createSecretStorage(createKeychain());
      await storage.setItem(FIREBASE_KEY, text.repeat(repeatCount));
      expect(await storage.getItem(FIREBASE_KEY)).toBe(text.repeat(repeatCount));
    }),
  ));

test('an interrupted write keeps the previous value', async () => {
  const keychain = createKeychain();
  const storage = createSecretStorage(keychain);
  await storage.setItem(FIREBASE_KEY, 'a'.repeat(3000));
  keychain.setItem
    .mockImplementationOnce(keychain.setItem.getMockImplementation())
    .mockRejectedValueOnce(new Error('interrupted'));
  await expect(storage.setItem(FIREBASE_KEY, 'b'.repeat(3000))).rejects.toThrow('interrupted');
  expect(await storage.getItem(FIREBASE_KEY)).toBe('a'.repeat(3000));
});

test('removal leaves no chunk behind', async () => {
  const keychain = createKeychain();
  const storage = createSecretStorage(keychain);
  await storage.setItem(FIREBASE_KEY, 'a'.repeat(5000));
  await storage.setItem(FIREBASE_KEY, 'b');
  await storage.removeItem(FIREBASE_KEY);
  expect(keychain.items.size).toBe(0);
});
