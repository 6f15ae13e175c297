// expo-file-system over `media.files`, which holds each file as a string of bytes.
import { Platform } from 'react-native';
import { media } from './media';
import { sqlite } from './sqlite';

const toText = (bytes) => Buffer.from(bytes).toString('latin1');
const toBytes = (text) => new Uint8Array(Buffer.from(text, 'latin1'));

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
  }
  get exists() {
    return media.files.has(this.uri) || media.under(this.uri).length > 0;
  }
  delete() {
    media.before?.('delete');
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const path of [this.uri, ...media.under(this.uri)]) media.files.delete(path);
  }
}

class File extends Entry {
  static async pickFileAsync() {
    if (!media.pickedFile) return { result: null, canceled: true };
    // iOS hands over a temporary copy, and Android the file itself.
    const uri = Platform.OS === 'ios' ? 'tmp/picked' : 'outside/picked';
    media.files.set(uri, toText(media.pickedFile));
    return { result: new File(uri), canceled: false };
  }
  get text() {
    if (!media.files.has(this.uri)) throw new Error(`${this.uri} does not exist`);
    return media.files.get(this.uri);
  }
  get size() {
    if (media.cloudFolder && this.uri.startsWith('outside/')) return 0;
    return media.files.get(this.uri)?.length ?? 0;
  }
  get writeStage() {
    if (this.name.endsWith('.zip')) return 'write backup';
    return this.name.startsWith('thumb') ? 'write thumbnail' : 'write photo';
  }
  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error('It already exists');
    media.files.set(this.uri, '');
  }
  write(content, { encoding } = {}) {
    // A full disk leaves a partial file behind. For bytes, Android then says nothing.
    media.files.set(this.uri, '');
    media.before?.(this.writeStage);
    const text = encoding === 'base64' ? atob(content) : toText(content);
    media.files.set(this.uri, text.slice(0, media.roomFor(this.uri)));
    const silent = Platform.OS === 'android' && !encoding;
    if (this.text !== text && !silent) throw new Error('ENOSPC');
  }
  async bytes() {
    await media.before?.('read', this.name);
    return this.uri === 'file:///SQLite/journal.db' ? sqlite.file() : toBytes(this.text);
  }
  open() {
    const handle = {
      offset: 0,
      readBytes: (length) => toBytes(this.text.slice(handle.offset, (handle.offset += length))),
      writeBytes: (bytes) => {
        media.before?.(this.writeStage);
        if (bytes.length > media.roomFor(this.uri)) throw new Error('ENOSPC');
        media.files.set(this.uri, this.text + toText(bytes));
      },
      close() {},
    };
    return handle;
  }
  async copy(destination, { overwrite } = {}) {
    const target =
      destination instanceof Directory ? new File(destination, this.name) : destination;
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    // On Android, a provider that streams has no size, and that is how much is copied.
    const text = this.uri === 'outside/picked' ? '' : this.text;
    media.files.set(target.uri, '');
    await media.before?.('copy');
    media.files.set(target.uri, text);
  }
  async move(destination, { overwrite } = {}) {
    await media.before?.('move');
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    media.files.set(destination.uri, this.text);
    media.files.delete(this.uri);
  }
}

class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (!media.picksFolder) throw new Error('The file picker was cancelled by the user');
    return new Directory('outside');
  }
  create() {
    media.before?.('create folder');
  }
  list() {
    const names = media
      .under(this.uri)
      .map((path) => path.slice(this.uri.length + 1).split('/')[0]);
    return [...new Set(names)].map((name) => new File(this, name));
  }
}

export const fileSystem = {
  File,
  Directory,
  FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
  Paths: { document: new Directory('documents'), cache: new Directory('cache') },
};

export const legacyFiles = {
  async copyAsync({ from, to }) {
    await media.before?.('copy');
    media.files.set(to, new File(from).text);
  },
  readDirectoryAsync: async (uri) => new Directory(uri).list().map(({ name }) => name),
};
