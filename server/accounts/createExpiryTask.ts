import type { ServerContext } from '../context';
import type { TaskDefinition } from '../jobs/startJobRunner';

const EXPIRING_TABLES = ['sessions', 'email_proofs', 'auth_attempts'] as const;

/** Only limits retention: every query on these tables checks `expires_at` itself. */
export function createExpiryTask({ db, clock }: ServerContext): TaskDefinition {
  return {
    name: 'delete_expired_credentials',
    schedule: '*/15 * * * *',
    async run() {
      for (const table of EXPIRING_TABLES) {
        await db.deleteFrom(table).where('expires_at', '<=', new Date(clock.now())).execute();
      }
    },
  };
}
