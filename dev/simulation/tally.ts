/** Counts what runs have injected and checked, by group and name. */
export class Tally {
  private readonly groups = new Map<TallyGroup, Map<string, number>>();

  add(group: TallyGroup, name: string, count = 1): void {
    const counts = this.groups.get(group) ?? new Map<string, number>();
    this.groups.set(group, counts.set(name, (counts.get(name) ?? 0) + count));
  }

  getCount(group: TallyGroup, name: string): number {
    return this.groups.get(group)?.get(name) ?? 0;
  }

  format(): string {
    const sections = [...this.groups].map(([group, counts]) => {
      const lines = [...counts].map(([name, count]) => `  ${name}: ${count}`).sort();
      const total = [...counts.values()].reduce((sum, count) => sum + count);
      return [`${group}: ${total}`, ...lines].join('\n');
    });
    return sections.sort().join('\n');
  }
}

type TallyGroup =
  | 'Requests'
  | 'Faults'
  | 'Changes of access'
  | 'Saved edits'
  | 'Edits on the server'
  | 'Rejections'
  | 'Compared';
