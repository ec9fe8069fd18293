export { ModuleSwitches } from './module-switches';
export { OrganisationForm } from './organisation-form';
export { AdministrationOverview } from './overview';
export { UserDetail } from './user-detail';
export { UserForm } from './user-form';
export { InviteButton, UserList } from './user-list';
