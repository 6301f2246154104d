/** What stands in place of a document too large for Firestore. Its JSON is cut into the parts beneath it. */
export interface PartedDoc {
  partsHash: string;
  partCount: number;
}

export interface PartDoc {
  text: string;
}

export const PARTS_COLLECTION = 'parts';

export function isParted(doc: unknown): doc is PartedDoc {
  return typeof doc === 'object' && doc !== null && 'partsHash' in doc;
}

/** Parts are named by their whole's hash, so those of two versions can never be mixed. */
export function partPaths(path: string, { partsHash, partCount }: PartedDoc): string[] {
  return Array.from({ length: partCount }, (_, place) => `${path}/${PARTS_COLLECTION}/${partsHash}-${place}`);
}

/** The document as it was meant, whether it is stored whole or in parts. */
export async function joinParts<Doc>(
  path: string,
  stored: Doc | PartedDoc,
  readPart: (path: string) => Promise<PartDoc | null | undefined>,
): Promise<Doc> {
  if (!isParted(stored)) return stored;
  const parts = await Promise.all(partPaths(path, stored).map((partPath) => readPart(partPath)));
  if (!parts.every((part) => !!part)) throw new Error(`${path} changed while it was being read.`);
  return JSON.parse(parts.map(({ text }) => text).join('')) as Doc;
}
