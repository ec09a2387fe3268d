// Stands in for expo-file-system's `File` and for expo-sharing, and throws where they do.

/** What is in the app's cache folder, and the text of each file that reached the share sheet. */
export const sharedFiles = { onDisk: new Map(), sent: [] };

export const Paths = { cache: 'file:///cache' };

export class File {
  constructor(...parts) {
    this.uri = parts.join('/');
  }

  get exists() {
    return sharedFiles.onDisk.has(this.uri);
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error('The file already exists.');
    this.write('');
  }

  write(text) {
    sharedFiles.onDisk.set(this.uri, text);
  }

  delete() {
    if (!sharedFiles.onDisk.delete(this.uri)) throw new Error('The file does not exist.');
  }
}

export async function shareAsync(uri) {
  if (!sharedFiles.onDisk.has(uri)) throw new Error('Not allowed to read file under given URL.');
  sharedFiles.sent.push(sharedFiles.onDisk.get(uri));
}
