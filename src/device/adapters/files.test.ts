import { fileService } from './files';

const mockContents = new Map();
const mockClose = jest.fn();

jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  Paths: { document: 'file:///documents', cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get exists() {
      return mockContents.has(this.uri);
    }
    get size() {
      return mockContents.get(this.uri).length;
    }
    create({ overwrite }) {
      if (this.exists && !overwrite) throw new Error('The file exists');
    }
    write(content) {
      mockContents.set(this.uri, content);
    }
    delete() {
      if (!mockContents.delete(this.uri)) throw new Error('The file does not exist');
    }
    async move(destination) {
      await new Promise(setImmediate);
      destination.write(mockContents.get(this.uri));
      this.delete();
    }
    open() {
      const bytes = mockContents.get(this.uri);
      return {
        offset: 0,
        close: mockClose,
        readBytes(byteCount) {
          return bytes.subarray(this.offset, this.offset + byteCount);
        },
      };
    }
  },
}));

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);

beforeEach(() => {
  mockContents.clear();
  mockClose.mockClear();
});

test('moves an imported file out of the cache and returns its size', async () => {
  mockContents.set('file:///cache/a.jpg', BYTES);
  expect(await fileService.importFile('file:///cache/a.jpg', 'photo.jpg')).toBe(5);
  expect([...mockContents.keys()]).toEqual(['file:///documents/photo.jpg']);
});

test('a range has a buffer of exactly its own bytes', async () => {
  await fileService.writeBytes('photo.jpg', BYTES);
  const buffer = await fileService.readBytes('photo.jpg', 3, 4);
  expect([...new Uint8Array(buffer)]).toEqual([4, 5]);
});

test('closes the file after reading', async () => {
  await fileService.writeBytes('photo.jpg', BYTES);
  await fileService.readBytes('photo.jpg', 0, 1);
  expect(mockClose).toHaveBeenCalledTimes(1);
});

test('tells a stored file from a missing one', async () => {
  await fileService.writeBytes('photo.jpg', BYTES);
  expect(await fileService.hasFile('photo.jpg')).toBe(true);
  expect(await fileService.hasFile('other.jpg')).toBe(false);
});

test('deleting a missing file succeeds', async () => {
  await expect(fileService.deleteFile('photo.jpg')).resolves.toBeUndefined();
});

test('a temporary file replaces an earlier one of the same name', async () => {
  await fileService.writeTemporaryFile('track.gpx', 'old');
  const uri = await fileService.writeTemporaryFile('track.gpx', 'new');
  expect([...mockContents]).toEqual([[uri, 'new']]);
});
