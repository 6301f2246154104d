import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { ChosenFile } from './readFile';

/** Null when the user cancels. Any type is offered, since systems label a CSV in half a dozen ways. */
export async function pickFile(): Promise<ChosenFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  // A browser hands over the file itself.
  const file = asset.file ?? new File(asset.uri);
  return { name: asset.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

/** Empty when there is none, or the user refuses to share it. */
export function clipboardText(): Promise<string> {
  return getStringAsync().catch(() => '');
}
