import { hasGrant, type Viewer } from '@/lib/viewer';

export function canViewTeam(viewer: Viewer): boolean {
  return viewer.isManager || hasGrant(viewer, 'planning', 'view');
}
