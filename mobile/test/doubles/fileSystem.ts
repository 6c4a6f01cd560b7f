// expo-file-system as strict as the real one: folders must exist, and a move never replaces.

export const disk = {
  files: new Map<string, Uint8Array>(),
  folders: new Set<string>(),
  modified: new Map<string, number>(),
  container: 'file:///container-1',
  isFull: false,
  /** The app is killed after this many more changes to the disk. */
  changesToLive: Infinity,

  reset() {
    Object.assign(this, {
      files: new Map(),
      folders: new Set(),
      isFull: false,
      changesToLive: Infinity,
    });
  },

  /** As an iOS update does: the app's folder gets a new path, and its caches are emptied. */
  moveContainer() {
    const [from, to] = [this.container, `${this.container}-moved`];
    const surviving = [...this.files].filter(([uri]) => !uri.startsWith(`${from}/cache`));
    this.files = new Map(surviving.map(([uri, bytes]) => [uri.replace(from, to), bytes]));
    this.folders = new Set([...this.folders].map((uri) => uri.replace(from, to)));
    this.container = to;
  },
};

function change() {
  if (disk.changesToLive-- <= 0) throw new Error('killed');
}

const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }
}

export class Directory extends Entry {
  get exists() {
    return parentOf(this.uri) === disk.container || disk.folders.has(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('The folder already exists');
    if (!this.parentDirectory.exists && !intermediates) throw new Error('No such folder');
    if (!this.parentDirectory.exists) this.parentDirectory.create({ intermediates });
    disk.folders.add(this.uri);
  }

  list() {
    return [...disk.files.keys()]
      .filter((uri) => parentOf(uri) === this.uri)
      .map((uri) => new File(uri));
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  get modificationTime() {
    return disk.modified.get(this.uri) ?? Date.now();
  }

  bytesSync() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return disk.files.get(this.uri)!;
  }

  textSync = () => Buffer.from(this.bytesSync()).toString();

  bytes = async () => this.bytesSync();

  text = async () => this.textSync();

  create = () => this.write('');

  write(content: string | Uint8Array) {
    change();
    if (!this.parentDirectory.exists) throw new Error('No such folder');
    const bytes = Buffer.from(content);
    disk.files.set(this.uri, disk.isFull ? bytes.subarray(0, bytes.length >> 1) : bytes);
    if (disk.isFull) throw new Error('ENOSPC (No space left on device)');
  }

  copy(to: File) {
    if (to.exists) throw new Error('The destination already exists');
    to.write(this.bytesSync());
  }

  move(to: File) {
    change();
    if (to.exists) throw new Error('The destination already exists');
    disk.files.set(to.uri, this.bytesSync());
    disk.files.delete(this.uri);
    this.uri = to.uri;
  }

  delete() {
    change();
    if (!disk.files.delete(this.uri)) throw new Error('No such file');
  }
}

export const Paths = {
  get availableDiskSpace() {
    return disk.isFull ? 0 : 1e9;
  },
  get document() {
    return new Directory(disk.container, 'documents');
  },
  get cache() {
    return new Directory(disk.container, 'cache');
  },
};
