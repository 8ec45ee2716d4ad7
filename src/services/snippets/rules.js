import * as v from 'valibot';

import { countCharacters } from '../characters';

export const MAX_TITLE = 40;
export const MAX_BODY = 2000;
export const MAX_CATEGORY_NAME = 24;

// The SQLite bindings would cut a text at a NUL, which a pasted text can hold.
const storable = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/\0/g, '')),
);
const atMost = (max, message) => v.check((text) => countCharacters(text) <= max, message);

export const snippetSchema = v.object({
  title: v.pipe(storable, v.trim(), atMost(MAX_TITLE, `Keep the title to ${MAX_TITLE} characters.`)),
  body: v.pipe(
    storable,
    v.check((text) => text.trim() !== '', 'Enter the text to insert.'),
    atMost(MAX_BODY, 'A snippet holds up to 2,000 characters.'),
  ),
  categoryId: v.nullish(v.string(), null),
});

export const categorySchema = v.object({
  name: v.pipe(
    storable,
    v.trim(),
    v.nonEmpty('Enter a name.'),
    atMost(MAX_CATEGORY_NAME, `Keep the name to ${MAX_CATEGORY_NAME} characters.`),
  ),
});

/** Gives `{ value }`, or `{ errors }` with one message for each field that is wrong. */
export function check(schema, input) {
  const result = v.safeParse(schema, input);
  if (result.success) return { value: result.output };
  return { errors: Object.fromEntries(result.issues.map((issue) => [v.getDotPath(issue), issue.message])) };
}
