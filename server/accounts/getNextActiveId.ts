/** Returns the ID that follows `removedId` in `ids`, wrapping around, or null if none remains. */
export function getNextActiveId(ids: string[], removedId: string): string | null {
  const remainingIds = ids.filter((id) => id !== removedId);
  return remainingIds[ids.indexOf(removedId)] ?? remainingIds[0] ?? null;
}
