import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const fileNamed = (name) => new File(Paths.cache, name);

/** Opens the system's share sheet, which can also save the file. */
export async function shareJsonFile(name, text) {
  const file = fileNamed(name);
  file.create({ overwrite: true });
  file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** On Android the chosen app may read the file after the sheet has closed, so it is erased later. */
export function eraseSharedFile(name) {
  const file = fileNamed(name);
  if (file.exists) file.delete();
}
