const DELAY_MS = 3000;

/** Gathers statements and runs them later in one transaction. What fails is kept for the next flush. */
export function createWriteQueue({ database, clock, whenReady, onFailure }) {
  let statements = [];
  let timer = null;
  let latest = Promise.resolve();

  async function write() {
    await whenReady();
    const batch = statements;
    if (batch.length === 0) return;
    statements = [];
    try {
      await database.transaction(async (tx) => {
        for (const [sql, params] of batch) await tx.run(sql, params);
      });
    } catch {
      statements = batch.concat(statements);
      onFailure();
    }
  }

  function flush() {
    if (timer !== null) clock.clearTimeout(timer);
    timer = null;
    latest = latest.then(write);
    return latest;
  }

  return {
    flush,
    push(sql, params) {
      statements.push([sql, params]);
      timer ??= clock.setTimeout(flush, DELAY_MS);
    },
    discard() {
      statements = [];
    },
  };
}
