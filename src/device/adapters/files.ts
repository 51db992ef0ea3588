import { File, FileMode, Paths } from 'expo-file-system';

import type { FileService } from '../deviceServices';

const getDurableFile = (fileName: string): File => new File(Paths.document, fileName);

function writeFile(file: File, content: string | Uint8Array): void {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
}

export const fileService: FileService = {
  async importFile(sourceUri, fileName) {
    await new File(sourceUri).move(getDurableFile(fileName), { overwrite: true });
    return getDurableFile(fileName).size;
  },

  async writeBytes(fileName, bytes) {
    writeFile(getDurableFile(fileName), bytes);
  },

  async readBytes(fileName, offset, byteCount) {
    const handle = getDurableFile(fileName).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      const bytes = await handle.readBytes(byteCount);
      // axios sends a view's whole backing buffer, so the bytes get a buffer of their own.
      return bytes.slice().buffer;
    } finally {
      handle.close();
    }
  },

  async getUri(fileName) {
    return getDurableFile(fileName).uri;
  },

  async hasFile(fileName) {
    return getDurableFile(fileName).exists;
  },

  async deleteFile(fileName) {
    const file = getDurableFile(fileName);
    if (file.exists) file.delete();
  },

  async writeTemporaryFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    writeFile(file, content);
    return file.uri;
  },
};
