import { hasGrant, isInAudience, type Viewer } from '@/lib/viewer';

export function canViewTeam(viewer: Viewer): boolean {
  return viewer.isManager || hasGrant(viewer, 'planning', 'view');
}

export function canEditPlanning(viewer: Viewer): boolean {
  return isInAudience(viewer, { module: 'planning', role: 'manager' });
}
