import { createPlainComposer } from './plain';

/**
 * A language's composer with the whole interface. If it ever throws, as it may on a damaged dictionary,
 * the plain composer takes over, starting with that same call, so that the key is not lost.
 */
export function openComposer(createComposer, context) {
  const plain = createPlainComposer(context);
  let current = createComposer ? { ...plain, ...createComposer(context) } : plain;

  const resilient = (method) => (argument) => {
    try {
      return current[method](argument);
    } catch (error) {
      if (current === plain) throw error;
      current = plain;
      plain.settle();
      context.notices.post('Suggestions stopped working in this field. Letters are typed as they are.');
      return plain[method](argument);
    }
  };

  const composer = { candidates: current.candidates ?? 'three', canForget: current.forget !== plain.forget };
  for (const method of Object.keys(plain)) composer[method] = resilient(method);
  return composer;
}
