import type { Boat, Hull } from '../../core/schemas/boat';

export const BOAT_COLUMNS = ['id', 'user_id', 'name', 'length_ft', 'hull', 'created_at'] as const;

export interface BoatRow {
  id: string;
  user_id: string;
  name: string;
  length_ft: number;
  hull: Hull;
  /** An ISO 8601 string when the row was aggregated as JSON. */
  created_at: Date | string;
}

export function convertBoatRow(row: BoatRow): Boat {
  return {
    id: row.id,
    userId: row.user_id,
    name: row.name,
    lengthFt: row.length_ft,
    hull: row.hull,
    createdAt: new Date(row.created_at).getTime(),
  };
}
