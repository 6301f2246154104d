/** One user's ledger on a server. Each device connects with an `onStep` that runs on the way there and back. */
export function memoryRemoteStore(nowMs) {
  const docs = new Map();
  let rev = 0;

  const flush = (writes) => {
    const revBefore = rev;
    const versions = writes.map(({ id, decide }) => {
      const theirs = docs.get(id)?.trade;
      const winner = decide(theirs);
      if (winner !== theirs) docs.set(id, { trade: winner, rev: ++rev });
      return winner;
    });
    return { versions, revBefore, revAfter: rev };
  };
  // Pages of two, so that small tests page too.
  const pull = (afterRev) => {
    const page = [...docs.values()]
      .filter((doc) => doc.rev > afterRev)
      .sort((a, b) => a.rev - b.rev)
      .slice(0, 2);
    return {
      versions: page.map((doc) => doc.trade),
      lastRev: page.at(-1)?.rev ?? afterRev,
      hasMore: page.length === 2,
    };
  };

  return {
    trades: () => [...docs.values()].map((doc) => doc.trade),
    connect(onStep = async () => {}) {
      const remote = (answer) => async (request) => {
        await onStep();
        const reply = answer(request);
        await onStep();
        return reply;
      };
      return { serverNowMs: remote(nowMs), flush: remote(flush), pull: remote(pull) };
    },
  };
}
