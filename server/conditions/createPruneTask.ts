import type { ServerContext } from '../context';
import type { TaskDefinition } from '../jobs/startJobRunner';

export function createPruneTask({
  db,
  clock,
}: Pick<ServerContext, 'db' | 'clock'>): TaskDefinition {
  return {
    name: 'prune_feed_cache',
    schedule: '7 * * * *',
    async run() {
      await db.deleteFrom('feed_cache').where('expires_at', '<=', new Date(clock.now())).execute();
    },
  };
}
