import { RETENTIONS } from '../../services/clips/retention';

export const RETENTION_OPTIONS = Object.entries(RETENTIONS).map(([value, { label }]) => ({ value, label }));

export const COPIED_AT_FORMAT = { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' };
