import * as v from 'valibot';
import { ACTIONS, APPS, CAPS, FIELD_TYPES, FLAGS } from './fields';

const LONGEST_WAIT_MS = 10 * 365 * 24 * 60 * 60 * 1000;
const MOST_TIMES = 100000;

const oneOf = (table, fallback) => v.optional(v.picklist(Object.keys(table)), fallback);
const whole = (low, high) => v.pipe(v.number(), v.integer(), v.minValue(low), v.maxValue(high));
const offset = whole(0, Number.MAX_SAFE_INTEGER);
const point = v.strictTuple([v.number(), v.number()]);
const target = v.union([v.string(), point]);

const Field = v.strictObject({
  text: v.optional(v.string(), '‸'),
  type: oneOf(FIELD_TYPES, 'text'),
  caps: oneOf(CAPS, 'none'),
  action: oneOf(ACTIONS, 'none'),
  flags: v.optional(v.array(v.picklist(Object.keys(FLAGS))), []),
  app: oneOf(APPS, 'prompt'),
});

const STEP_ENTRIES = {
  type: { type: v.string() },
  key: { key: v.string(), times: v.optional(whole(0, MOST_TIMES), 1) },
  tap: { tap: point },
  down: { down: target },
  up: { up: target },
  hold: { hold: v.string(), choose: v.optional(v.string()) },
  flick: { flick: v.string(), to: v.picklist(['left', 'up', 'right', 'down']) },
  slide: { slide: whole(-MOST_TIMES, MOST_TIMES) },
  pick: { pick: v.string() },
  forget: { forget: v.string() },
  insert: { insert: v.string() },
  snippet: { snippet: v.string() },
  copy: { copy: v.string(), sensitive: v.optional(v.boolean(), false) },
  pin: { pin: v.string() },
  cursor: { cursor: offset },
  select: { select: v.strictTuple([offset, offset]) },
  appSets: { appSets: v.string() },
  focus: { focus: Field },
  wait: { wait: v.pipe(v.number(), v.minValue(0), v.maxValue(LONGEST_WAIT_MS)) },
  restart: { restart: v.literal(true) },
};
const STEPS = new Map(Object.entries(STEP_ENTRIES).map(([name, entries]) => [name, v.strictObject(entries)]));

export const stepName = (step) => Object.keys(step ?? {}).find((name) => STEPS.has(name));

const Step = v.lazy((step) => STEPS.get(stepName(step)) ?? v.never('is not a known step'));

// Other names, such as a case's "name" and "expect", are passed over.
const Scenario = v.object({
  field: v.optional(Field, {}),
  languages: v.optional(v.pipe(v.array(v.string()), v.nonEmpty()), ['en']),
  layouts: v.optional(v.record(v.string(), v.string()), {}),
  settings: v.optional(v.record(v.string(), v.unknown()), {}),
  premium: v.optional(v.boolean(), false),
  locked: v.optional(v.boolean(), false),
  now: v.optional(
    v.pipe(
      v.string(),
      v.check((now) => !Number.isNaN(Date.parse(now)), 'is not a date and time'),
      // A date alone would be read as midnight in UTC.
      v.transform((now) => now.replace(/^\d{4}-\d\d-\d\d$/, '$&T00:00')),
    ),
    '2027-01-04T09:05:00',
  ),
  locale: v.optional(v.string(), 'en-US'),
  steps: v.optional(v.array(Step), []),
});

const explained = (schema) => (input) => {
  const { success, output, issues } = v.safeParse(schema, input, { abortEarly: true });
  if (!success) throw new Error(`${v.getDotPath(issues[0]) ?? 'scenario'}: ${issues[0].message}`);
  return output;
};

export const parseScenario = explained(Scenario);
export const parseStep = explained(Step);
