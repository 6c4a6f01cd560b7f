export default {
  badge: 'Sync: {{state}}',
  failed: 'Failed {{n}}',
  offline: 'Offline',
  pending: 'Pending {{n}}',
  synced: 'Synced',
} as const;
