/** The accounts that the development server creates with its demo data. Codes arrive in its mailbox. */
export const TEST_LOGINS = {
  owner: { email: 'owner@example.com', description: 'Pro owner' },
  editor: { email: 'editor@example.com', description: 'Editor' },
  viewer: { email: 'viewer@example.com', description: 'Read-only member' },
  free: { email: 'free@example.com', description: 'Owner without Pro' },
  empty: { email: 'empty@example.com', description: 'Empty account' },
};
