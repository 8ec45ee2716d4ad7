import { LANGUAGE_KEY, distinct, enterKey, punctuationKey, spaceBar, split } from './keys';
import { sharedRow } from './rows';

const PUNCTUATION = `, ? ! ' " - : ; @ & ( ) / #`;
const ADDRESS_KEYS = { email: '@', url: '/' };
const ADDRESS_CHOICES = '.com .org .net - _ : , /';

export function commaKey(definition, { variant }) {
  const comma = definition.comma ?? ',';
  if (ADDRESS_KEYS[variant]) return punctuationKey(ADDRESS_KEYS[variant], [',']);
  return punctuationKey(comma, comma === ',' ? [] : [',']);
}

export function periodKey(definition, { variant }) {
  if (ADDRESS_KEYS[variant]) return punctuationKey('.', split(ADDRESS_CHOICES));
  const period = definition.period ?? '.';
  const choices = distinct([...split(definition.punctuation ?? PUNCTUATION), '.']);
  return punctuationKey(
    period,
    choices.filter((choice) => choice !== period),
  );
}

export function bottomRow(layerKey, beforeSpace, afterSpace, { languageName, hasLanguageKey, enter }) {
  const left = hasLanguageKey ? [beforeSpace, LANGUAGE_KEY] : [beforeSpace];
  return sharedRow(
    [layerKey, ...left, spaceBar(languageName), afterSpace, enterKey(enter)],
    [1.5, ...left.map(() => 1), 6 - left.length, 1, 1.5],
  );
}
