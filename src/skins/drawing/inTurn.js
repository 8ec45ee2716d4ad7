const waiting = new Set();
let timer = null;

function runNext() {
  const [job] = waiting;
  waiting.delete(job);
  timer = waiting.size > 0 ? setTimeout(runNext) : null;
  job?.();
}

/** Runs jobs one to a task, so that a screenful of them holds up neither a key nor a scroll. Returns a cancel. */
export function inTurn(job) {
  waiting.add(job);
  timer ??= setTimeout(runNext);
  return () => waiting.delete(job);
}
