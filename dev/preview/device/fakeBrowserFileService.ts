import type { FileService } from '@/device/deviceServices';

async function getDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('documents', { create: true });
}

async function getFileHandle(fileName: string, create: boolean): Promise<FileSystemFileHandle> {
  return (await getDirectory()).getFileHandle(encodeURIComponent(fileName), { create });
}

async function readFile(fileName: string): Promise<File> {
  return (await getFileHandle(fileName, false)).getFile();
}

/** Keeps files in the origin private file system, so they survive a relaunch. */
export class FakeBrowserFileService implements FileService {
  private readonly uris = new Map<string, string>();

  async importFile(sourceUri: string, fileName: string): Promise<number> {
    const bytes = new Uint8Array(await (await fetch(sourceUri)).arrayBuffer());
    await this.writeBytes(fileName, bytes);
    return bytes.length;
  }

  async writeBytes(fileName: string, bytes: Uint8Array): Promise<void> {
    const stream = await (await getFileHandle(fileName, true)).createWritable();
    await stream.write(bytes.slice());
    await stream.close();
    this.uris.delete(fileName);
  }

  async readBytes(fileName: string, offset: number, byteCount: number): Promise<ArrayBuffer> {
    return (await readFile(fileName)).slice(offset, offset + byteCount).arrayBuffer();
  }

  async getUri(fileName: string): Promise<string> {
    const uri = this.uris.get(fileName) ?? URL.createObjectURL(await readFile(fileName));
    this.uris.set(fileName, uri);
    return uri;
  }

  hasFile(fileName: string): Promise<boolean> {
    return getFileHandle(fileName, false).then(
      () => true,
      () => false,
    );
  }

  async deleteFile(fileName: string): Promise<void> {
    // Creating the file first makes deleting a missing one succeed.
    const { name } = await getFileHandle(fileName, true);
    await (await getDirectory()).removeEntry(name);
    this.uris.delete(fileName);
  }

  async writeTemporaryFile(fileName: string, content: string | Uint8Array): Promise<string> {
    return URL.createObjectURL(new File([content.slice()], fileName));
  }
}
