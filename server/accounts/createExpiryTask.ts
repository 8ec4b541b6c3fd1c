import { deleteExpiredProofs } from './proofDelivery';
import type { ServerContext } from '../context';
import type { TaskDefinition } from '../jobs/startJobRunner';

/** Only limits retention: every lookup in these tables checks `expires_at` itself. */
export function createExpiryTask({ db, clock }: ServerContext): TaskDefinition {
  return {
    name: 'delete_expired_credentials',
    schedule: '*/15 * * * *',
    async run() {
      const now = new Date(clock.now());
      await db.deleteFrom('sessions').where('expires_at', '<=', now).execute();
      await db.deleteFrom('auth_attempts').where('expires_at', '<=', now).execute();
      await deleteExpiredProofs(db, now);
    },
  };
}
