import type { RefObject } from 'react';
import type { View } from 'react-native';
import { shareFile } from './share';

/** Hands a picture of a view to the system's share sheet. */
export async function shareImageOf(view: RefObject<View | null>, name: string): Promise<void> {
  const { captureRef } = await import('react-native-view-shot');
  const png = atob(await captureRef(view, { format: 'png', result: 'base64' }));
  const content = Uint8Array.from(png, (byte) => byte.charCodeAt(0));
  await shareFile({ name: `${name}.png`, mimeType: 'image/png', content });
}
