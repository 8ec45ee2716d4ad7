import { REACH } from './mirror';
import { createReportQueue } from './reports';

// Apps can rewrite text without moving the cursor, so the mirror is checked whenever typing pauses.
const VERIFY_AFTER_MS = 300;

/**
 * The line to one field: sends batches of edits, and keeps the mirror true from the app's reports and reads.
 * onSync(changed) follows each look that tells something new; `changed` says that it was not as the mirror had it.
 */
export function createConnection({ host, clock, mirror, fieldId, readable, onSync }) {
  const reports = createReportQueue(clock);
  let batch = [];
  let events = 0;
  let reading = null;
  let verifyTimer = null;
  let open = true;
  let surprised = false;
  // A read that gets no answer can block for seconds, so an app that gave none is asked only after a surprise.
  let answers = readable;

  function forgetText() {
    // The app keeps a composition open wherever the cursor goes, and the next key would replace it.
    if (mirror.composing) batch.push({ op: 'finish' });
    mirror.reset(mirror.start, mirror.end);
  }

  function takeAnswer(answer, reach) {
    const changed = answer ? !mirror.agreesWith(answer) : surprised;
    const isNews = changed || !answer || !mirror.holds(answer);
    // A read tells no position, so a change that it finds first leaves that to the report.
    if (changed && !surprised) mirror.place(-1, -1);
    if (answer) mirror.adopt(answer, reach);
    else if (changed) forgetText();
    answers = Boolean(answer);
    surprised = false;
    if (isNews) onSync(changed);
  }

  async function readUntilCurrent(reach) {
    let answer;
    let eventsAtRequest;
    do {
      eventsAtRequest = events;
      answer = await host.read(fieldId, reach).catch(() => null);
    } while (open && answer && events !== eventsAtRequest);
    reading = null;
    if (open) takeAnswer(answer, reach);
  }

  function read(reach = REACH) {
    if (readable) reading ??= readUntilCurrent(reach);
    else takeAnswer(null);
    return reading;
  }

  function takeSurprise(start, end) {
    mirror.place(start, end);
    events += 1;
    surprised = true;
    read();
  }

  /** A report that matches no edit. Where nothing can be read, it is all that there is to judge by. */
  function takeUnexpected(start, end, lostSpan) {
    const moved = start !== mirror.start || end !== mirror.end;
    // Keys typed at an unknown position could not say what report to expect.
    const followsKeys = mirror.start < 0 && mirror.before !== '' && start === end;
    if (!answers && followsKeys) mirror.place(start, end);
    else if (moved || (!answers && lostSpan)) takeSurprise(start, end);
    else if (answers) read();
  }

  const connection = {
    /** The app has ended a composition and shown none since, although its text may still stand there. */
    spanLost: false,

    answersReads: () => answers,
    trustsPosition: () => mirror.start >= 0 && reports.trustsPosition(),
    queue: (...edits) => batch.push(...edits),
    read,

    /** A finger has landed. What a slow app has not reported yet can be read before it lifts. */
    catchUp() {
      if (answers && reports.mayLagBehind()) read();
    },

    send() {
      if (batch.length === 0) return;
      host.edit(fieldId, batch);
      batch = [];
      events += 1;
      reports.expect(mirror);
      if (!answers) return;
      clock.clearTimeout(verifyTimer);
      if (mirror.isKnown()) verifyTimer = clock.setTimeout(() => read(), VERIFY_AFTER_MS);
      else read();
    },

    report({ start, end, composingStart }) {
      const [from, to] = [Math.min(start, end), Math.max(start, end)];
      const outcome = reports.match({ start: from, end: to });
      const lostSpan = composingStart < 0 && mirror.composing !== '' && (outcome?.composing ?? true);
      if (lostSpan || composingStart >= 0) connection.spanLost = lostSpan;
      if (!outcome) takeUnexpected(from, to, lostSpan);
      else if (answers && lostSpan) read();
    },

    /** The app has restarted the same field, which ends any composition and may have replaced the text. */
    restart(start, end) {
      connection.spanLost ||= mirror.composing !== '';
      reports.match({});
      takeSurprise(start, end);
    },

    close() {
      open = false;
      clock.clearTimeout(verifyTimer);
    },
  };
  return connection;
}
