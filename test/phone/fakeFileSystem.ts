// expo-file-system with its real path handling, and the behaviour of its Swift and Kotlin sources.
import { posix } from 'node:path';
import { Platform } from 'react-native';
import { assertFileName } from '../../dev/ports/deviceLimits';
import { applyDiskChange, countBytesUnder, fakeDisk } from './fakeDisk';

const actualModule = jest.requireActual('expo-file-system');

class Entry {
  constructor(...segments) {
    this.uri = actualModule.Paths.join(...segments);
  }

  get path() {
    if (Platform.OS === 'android' && /[ "<>[\\\]^`{|}]/.test(this.uri)) {
      throw new Error(`java.net.URISyntaxException: Illegal character in ${this.uri}`);
    }
    return decodeURIComponent(this.uri.replace(/^file:\/\/|\/$/g, ''));
  }

  get name() {
    return actualModule.Paths.basename(this.uri);
  }

  get parentDirectory() {
    return new Directory(actualModule.Paths.dirname(this.uri));
  }

  assertExists() {
    if (!this.exists) {
      throw new Error(`${this.uri} does not exist`);
    }
  }
}

export class Directory extends Entry {
  get exists() {
    return fakeDisk.directories.has(this.path);
  }

  get size() {
    return countBytesUnder(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) {
      throw new Error(`${this.uri} already exists`);
    }
    if (!this.exists) {
      if (intermediates) {
        this.parentDirectory.create({ intermediates, idempotent: true });
      }
      this.parentDirectory.assertExists();
      applyDiskChange(() => fakeDisk.directories.add(this.path));
    }
  }

  list() {
    this.assertExists();
    const listChildren = (paths, EntryClass) =>
      [...paths]
        .filter((path) => posix.dirname(path) === this.path)
        .map((path) => new EntryClass(this, posix.basename(path)));
    return [
      ...listChildren(fakeDisk.directories, Directory),
      ...listChildren(fakeDisk.files.keys(), File),
    ];
  }
}

export class File extends Entry {
  get exists() {
    return fakeDisk.files.has(this.path);
  }

  get size() {
    return this.bytesSync().length;
  }

  bytesSync() {
    this.assertExists();
    return fakeDisk.files.get(this.path).slice();
  }

  async bytes() {
    return this.bytesSync();
  }

  textSync() {
    return new TextDecoder().decode(this.bytesSync());
  }

  /** Truncates first. On a full disk iOS throws, and Android returns after a short write. */
  write(bytes) {
    assertFileName(this.name);
    this.parentDirectory.assertExists();
    applyDiskChange(() => fakeDisk.files.set(this.path, new Uint8Array()));
    const writtenBytes = new Uint8Array(bytes).slice(
      0,
      fakeDisk.capacityBytes - countBytesUnder(''),
    );
    applyDiskChange(() => fakeDisk.files.set(this.path, writtenBytes));
    if (writtenBytes.length < bytes.length && Platform.OS === 'ios') {
      throw new Error('You can’t save the file because the volume is out of space.');
    }
  }

  delete() {
    this.assertExists();
    applyDiskChange(() => fakeDisk.files.delete(this.path));
  }

  moveSync(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) {
      throw new Error(`${destination.uri} already exists`);
    }
    if (destination.exists) {
      destination.delete();
    }
    applyDiskChange(() => fakeDisk.files.set(destination.path, this.bytesSync()).delete(this.path));
    this.uri = destination.uri;
  }

  open() {
    const bytes = this.bytesSync();
    return {
      offset: 0,
      size: bytes.length,
      readBytes(length) {
        return bytes.slice(this.offset, (this.offset += length));
      },
      close() {
        this.offset = this.size = null;
      },
    };
  }
}

export const { FileMode } = actualModule;

export const Paths = {
  basename: actualModule.Paths.basename,
  cache: new Directory('file:///app/cache/'),
  document: new Directory('file:///app/documents/'),
};
