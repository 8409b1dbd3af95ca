import type { Role } from './records/types';

export const ROLE_LABELS: Record<Role, string> = { owner: 'Owner', editor: 'Editor', viewer: 'Read-only' };

export const ROLE_DESCRIPTIONS: Record<Exclude<Role, 'owner'>, string> = {
  editor: 'Logs readings and adds chemicals',
  viewer: 'Sees readings, trends and logbooks',
};
