export class FakeKeyValueStorage {
  items = new Map();
  /** Set to make reads reject, as the keychain of a locked iPhone does. */
  isLocked = false;

  async getItem(key) {
    if (this.isLocked) throw new Error('Storage is locked');
    return this.items.get(key) ?? null;
  }

  async setItem(key, value) {
    this.items.set(key, value);
  }

  async removeItem(key) {
    this.items.delete(key);
  }
}

const DURABLE_PREFIX = 'file:///documents/';

export class FakeFileService {
  /** Bytes by URI, durable and cached files alike. */
  contents = new Map();

  async importFile(sourceUri, fileName) {
    const bytes = this.getBytes(sourceUri);
    this.contents.delete(sourceUri);
    await this.writeBytes(fileName, bytes);
    return bytes.length;
  }

  async writeBytes(fileName, bytes) {
    this.contents.set(DURABLE_PREFIX + fileName, Uint8Array.from(bytes));
  }

  async readBytes(fileName, offset, byteCount) {
    return this.getBytes(DURABLE_PREFIX + fileName).slice(offset, offset + byteCount).buffer;
  }

  async getUri(fileName) {
    return DURABLE_PREFIX + fileName;
  }

  async hasFile(fileName) {
    return this.contents.has(DURABLE_PREFIX + fileName);
  }

  async deleteFile(fileName) {
    this.contents.delete(DURABLE_PREFIX + fileName);
  }

  async writeTemporaryFile(fileName, content) {
    const uri = `file:///cache/${fileName}`;
    this.contents.set(uri, Uint8Array.from(Buffer.from(content)));
    return uri;
  }

  getBytes(uri) {
    if (!this.contents.has(uri)) throw new Error(`No file at uri=${uri}`);
    return this.contents.get(uri);
  }
}
