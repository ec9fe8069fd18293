import type { IconName } from './icons';
import type { ModuleName } from './modules';

export type TabName = 'Today' | 'Work' | 'Scan' | 'Equipment' | 'More';

export interface Tab {
  name: TabName;
  icon: IconName;
  /** The tab shows while any of these modules is enabled. */
  modules?: ModuleName[];
  isRaised?: boolean;
}

export const TABS: Tab[] = [
  { name: 'Today', icon: 'today' },
  { name: 'Work', icon: 'assignment', modules: ['interventions'] },
  { name: 'Scan', icon: 'qr-code-scanner', modules: ['equipment', 'inventory'], isRaised: true },
  { name: 'Equipment', icon: 'precision-manufacturing', modules: ['equipment'] },
  { name: 'More', icon: 'apps' },
];
