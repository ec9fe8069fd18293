/** Like `Map.groupBy`, which not every Hermes has. */
export function groupBy<Member, Key>(
  members: readonly Member[],
  getKey: (member: Member) => Key,
): Map<Key, Member[]> {
  const groups = new Map<Key, Member[]>();
  for (const member of members) {
    const key = getKey(member);
    const group = groups.get(key);
    if (group) group.push(member);
    else groups.set(key, [member]);
  }
  return groups;
}
