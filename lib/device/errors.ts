export type Permission = 'camera' | 'location';

export class PermissionDeniedError extends Error {
  constructor(readonly permission: Permission) {
    super(`The ${permission} permission is denied.`);
  }
}
