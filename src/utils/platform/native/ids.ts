import { v4 as createUuid } from 'uuid';
import type { Ids } from '../ports';

/** Needs `crypto.getRandomValues`, which `index.js` installs because Hermes lacks it. */
export const ids: Ids = { createId: () => createUuid() };
