const MAX_DOC_BYTES = 1024 * 1024;
const MAX_COMMIT_BYTES = 4 * 1024 * 1024;

/** As much of the Admin SDK's Firestore as the import uses, with the emulator's limits. `docs` holds JSON by path. */
export function memoryFirestore(stored = {}) {
  const docs = new Map(Object.entries(stored).map(([path, doc]) => [path, JSON.stringify(doc)]));
  const log = { reads: [], writes: [] };
  let commitsLeft = Infinity;
  let lastId = 0;

  function snapshotOf(path) {
    log.reads.push(path);
    const text = docs.get(path);
    const data = () => text && JSON.parse(text);
    return { id: path.split('/').at(-1), ref: doc(path), data, get: (field) => data()?.[field] };
  }

  function batch() {
    const writes = [];
    const self = {
      set: ({ path }, data) => writes.push([path, JSON.stringify(data)]) && self,
      delete: ({ path }) => writes.push([path, '']) && self,
      async commit() {
        if (commitsLeft-- <= 0) throw new Error('cut off');
        const sizes = writes.map(([, text]) => Buffer.byteLength(text));
        if (sizes.some((size) => size > MAX_DOC_BYTES)) throw new Error('a document is too large');
        if (sizes.reduce((a, b) => a + b, 0) > MAX_COMMIT_BYTES) throw new Error('the commit is too large');
        for (const [path, text] of writes) {
          log.writes.push(path);
          if (text) docs.set(path, text);
          else docs.delete(path);
        }
      },
    };
    return self;
  }

  const doc = (path) => ({
    path,
    set: (data) => batch().set({ path }, data).commit(),
    delete: () => batch().delete({ path }).commit(),
  });

  function collection(path) {
    const all = () =>
      [...docs.keys()]
        .filter((key) => key.startsWith(path) && key.lastIndexOf('/') === path.length)
        .sort()
        .map(snapshotOf);
    const self = {
      select: () => self,
      get: async () => ({ docs: all() }),
      stream: all,
      add: (data) => doc(`${path}/${++lastId}`).set(data),
    };
    return self;
  }

  return {
    docs,
    log,
    doc,
    batch,
    collection,
    getAll: async (...refs) => refs.map(({ path }) => snapshotOf(path)),
    async runTransaction(work) {
      const writes = batch();
      const result = await work({ ...writes, get: async ({ path }) => snapshotOf(path) });
      await writes.commit();
      return result;
    },
    /** As if the process were killed after so many more commits. */
    cutOffAfter: (commits) => (commitsLeft = commits),
  };
}
