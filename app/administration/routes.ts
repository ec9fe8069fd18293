import { AdministrationScreen } from './administration-screen';
import { ModulesScreen } from './modules-screen';
import { OrganisationFormScreen } from './organisation-form-screen';
import { UserDetailScreen, UserFormScreen, UserListScreen } from './user-screens';
import type { ScreenDefinitions } from '../navigation/types';

export interface AdministrationRoutes {
  Administration: undefined;
  Modules: undefined;
  OrganisationForm: undefined;
  Users: undefined;
  UserDetail: { id: string };
  /** Without `id`, the form invites a user. */
  UserForm: { id?: string };
}

const role = 'administrator';

export const ADMINISTRATION_SCREENS: ScreenDefinitions<AdministrationRoutes> = {
  Administration: { component: AdministrationScreen, role, path: 'administration' },
  Modules: { component: ModulesScreen, role, path: 'modules' },
  OrganisationForm: { component: OrganisationFormScreen, role, path: 'edit-organisation' },
  Users: { component: UserListScreen, role, path: 'people' },
  UserDetail: { component: UserDetailScreen, role, path: 'people/:id' },
  UserForm: { component: UserFormScreen, role, path: 'edit-person' },
};
