import { createHash } from 'node:crypto';

export function sha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Tells versions of one document apart. */
export function versionOf(content: string | Uint8Array): string {
  return sha256(content).slice(0, 16);
}
