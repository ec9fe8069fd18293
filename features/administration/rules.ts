import { z } from 'zod';

import { MODULE_ICONS, type ModuleName } from '@/data/modules';
import type { User } from '@/lib/database/tables/organisations';
import { requiredText, withMessage } from '@/lib/validation';

export const ALL_MODULES = Object.keys(MODULE_ICONS) as ModuleName[];

export const REQUIRED_MODULES: Partial<Record<ModuleName, ModuleName>> = {
  interventions: 'equipment',
  preventives: 'interventions',
  meters: 'equipment',
  planning: 'interventions',
  questionnaires: 'interventions',
  indicators: 'interventions',
};

function listRequirements(module: ModuleName): ModuleName[] {
  const requiredModule = REQUIRED_MODULES[module];
  return requiredModule ? [...listRequirements(requiredModule), requiredModule] : [];
}

/** Returns the other modules that must switch the same way as `module`. */
export function listLinkedModules(
  enabledModules: readonly ModuleName[],
  module: ModuleName,
  isOn: boolean,
): ModuleName[] {
  return isOn
    ? listRequirements(module).filter((name) => !enabledModules.includes(name))
    : enabledModules.filter((name) => listRequirements(name).includes(module));
}

export const organisationSchema = z.object({
  name: requiredText,
  timeZone: requiredText,
  currency: requiredText
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, withMessage('administration.invalidCurrency')),
});

export type OrganisationValues = z.output<typeof organisationSchema>;

export const ACCESS_LEVELS = ['technician', 'manager', 'administrator'] as const;
export const LOCALES = ['en', 'fr'] as const;

export function getAccessLevel(user: User): (typeof ACCESS_LEVELS)[number] {
  return user.isAdmin ? 'administrator' : user.role;
}

const EMAIL_PATTERN = /^[a-z0-9._%+'-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

export const emailSchema = requiredText
  .toLowerCase()
  .regex(EMAIL_PATTERN, withMessage('administration.invalidEmail'));

export const userSchema = z
  .object({
    displayName: requiredText,
    email: emailSchema,
    accessLevel: z.enum(ACCESS_LEVELS),
    locationIds: z.array(z.string()).nullable(),
    locale: z.enum(LOCALES),
  })
  .transform(({ accessLevel, locationIds, ...values }) => ({
    ...values,
    role: accessLevel === 'technician' ? accessLevel : ('manager' as const),
    isAdmin: accessLevel === 'administrator',
    locationIds: accessLevel === 'technician' ? locationIds : null,
  }));

export type UserValues = z.output<typeof userSchema>;
