export interface Tag {
  kind: 'fund' | 'manager';
  id: string;
  name: string;
}

const MAX_TAG_NAME_LENGTH = 60;

/** A tag carries its name, so that showing it costs no read. */
export function packTag({ kind, id, name }: Tag): string {
  return `${kind}/${encodeURIComponent(id)}/${name.replace(/\s/g, ' ').slice(0, MAX_TAG_NAME_LENGTH)}`;
}

export function unpackTag(packed: string): Tag {
  const [kind, id, ...name] = packed.split('/');
  // Anyone can write a tag, and unlike decodeURIComponent this never throws.
  const decoded = new URLSearchParams(`id=${id}`).get('id') ?? '';
  return { kind: kind as Tag['kind'], id: decoded, name: name.join('/') };
}
