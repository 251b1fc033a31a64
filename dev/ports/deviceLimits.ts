// What a phone refuses. The browser stand-ins and the unit tests' fakes refuse the same.

const MAX_FILE_NAME_BYTES = 255;
const MAX_KEYCHAIN_VALUE_BYTES = 2048;

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function assertFileName(name: string): void {
  if (/^\.{0,2}$|[/\0]/.test(name) || countUtf8Bytes(name) > MAX_FILE_NAME_BYTES) {
    throw new Error(`Invalid file name: "${name}"`);
  }
}

export function assertRelativePath(path: string): void {
  path.split('/').forEach(assertFileName);
}

export function assertKeychainItem(key: string, value = ''): void {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`Invalid keychain key: "${key}"`);
  }
  if (countUtf8Bytes(value) > MAX_KEYCHAIN_VALUE_BYTES) {
    throw new Error(`Keychain value for "${key}" exceeds ${MAX_KEYCHAIN_VALUE_BYTES} bytes`);
  }
}
