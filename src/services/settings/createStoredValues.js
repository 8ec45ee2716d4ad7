import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { describeFailure } from '../database/failures';

const storedJson = v.pipe(v.string(), v.parseJson());

/**
 * Small values held in memory and stored as JSON, each under its own key, `<prefix>.<name>`.
 * A value that cannot be read takes its default and stays as it is on disk until it is set again.
 *
 * @param fields `{ [name]: { schema, initial, label } }`, where the label names the value to the user
 */
export function createStoredValues({ keyValue, notices }, prefix, fields) {
  const names = Object.keys(fields);
  const keyOf = (name) => `${prefix}.${name}`;
  const store = createStore(() => Object.fromEntries(names.map((name) => [name, fields[name].initial])));
  const known = new Set();

  async function load() {
    const stored = new Map(await keyValue.multiGet(names.map(keyOf)));
    const values = {};
    const damaged = [];
    // A value that was set while this read was under way is newer than the stored one.
    for (const name of names.filter((each) => !known.has(each))) {
      const json = stored.get(keyOf(name));
      if (json !== null) {
        const result = v.safeParse(v.pipe(storedJson, fields[name].schema), json);
        if (!result.success) {
          damaged.push(fields[name].label);
          continue;
        }
        values[name] = result.output;
      }
      known.add(name);
    }
    store.setState(values);
    if (damaged.length > 0) notices.post(`Could not read ${damaged.join(', ')}. Using the default for now.`);
  }

  /** Applies at once and resolves to whether it was stored too. Rejects, changing nothing, on a bad value. */
  async function update(patch) {
    const entries = Object.entries(patch);
    for (const [name, value] of entries) {
      if (!names.includes(name) || !v.is(fields[name].schema, value)) {
        throw new TypeError(`${keyOf(name)} cannot be ${JSON.stringify(value)}`);
      }
    }
    entries.forEach(([name]) => known.add(name));
    store.setState(patch);
    try {
      await Promise.all(entries.map(([name, value]) => keyValue.setItem(keyOf(name), JSON.stringify(value))));
      return true;
    } catch (error) {
      notices.post(describeFailure(`save ${entries.map(([name]) => fields[name].label).join(', ')}`, error));
      return false;
    }
  }

  return {
    store,
    update,
    ready: load().catch((error) => notices.post(describeFailure('read your settings', error))),
    /** False while the value is only a default that stands in for one that could not be read. */
    isKnown: (name) => known.has(name),
  };
}
