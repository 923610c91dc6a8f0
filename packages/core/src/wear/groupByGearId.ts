/** Records whose `gearId` is null are omitted. */
export function groupByGearId<R extends { gearId: string | null }>(records: readonly R[]): Map<string, R[]> {
  const groups = new Map<string, R[]>();
  for (const record of records) {
    if (record.gearId === null) continue;
    const group = groups.get(record.gearId);
    if (group) group.push(record);
    else groups.set(record.gearId, [record]);
  }
  return groups;
}
