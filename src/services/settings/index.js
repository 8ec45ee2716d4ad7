import { createStoredValues } from './createStoredValues';
import { FIELDS } from './fields';

export { DEFAULT_SETTINGS, RANGES } from './fields';

export const createSettings = (storage) => createStoredValues(storage, 'settings', FIELDS);
