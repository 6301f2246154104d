import { z } from 'zod';
import { sha256 } from '../../common/hashes';

/** The operator's feed: files by their path under its base. */
export interface Feed {
  read(path: string): Promise<Uint8Array>;
}

export interface FeedFile {
  path: string;
  text: string;
}

export const MANIFEST_PATH = 'manifest.json';

const manifestSchema = z.object({
  version: z.literal(1),
  benchmark: z
    .string()
    .regex(/^[\w.-]{1,20}$/)
    .optional(),
  label: z.string().max(40).optional(),
  files: z.array(
    z.object({
      path: z.string().refine((path) => !/(^|\/)\.{0,2}(\/|$)|\\/.test(path), 'must be a path inside the feed'),
      sha256: z.hash('sha256').toLowerCase(),
    }),
  ),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestEntry = Manifest['files'][number];

const utf8 = new TextDecoder('utf-8', { fatal: true });

export async function readManifest(feed: Feed): Promise<Manifest> {
  const { data, error } = manifestSchema.safeParse(JSON.parse(utf8.decode(await feed.read(MANIFEST_PATH))));
  if (error) throw new Error(`${error.issues[0].path.join('.')}: ${error.issues[0].message}`);
  return data;
}

export async function readListedFile(feed: Feed, entry: ManifestEntry): Promise<FeedFile> {
  const bytes = await feed.read(entry.path);
  if (sha256(bytes) !== entry.sha256) throw new Error("its SHA-256 differs from the manifest's");
  return { path: entry.path, text: utf8.decode(bytes) };
}

/** `nav.csv` and `nav/2025-12-04.csv` both belong to `nav`. */
export function tableNameOf({ path }: { path: string }): string {
  return path.split(/[/.]/, 1)[0];
}

/** A table's files in the manifest's order. One that is listed twice counts at its last place. */
export function filesOf(manifest: Manifest, table: string): ManifestEntry[] {
  const files = manifest.files.filter((file) => tableNameOf(file) === table);
  const lastByPath = new Map(files.map((file) => [file.path, file]));
  return files.filter((file) => lastByPath.get(file.path) === file);
}
