import type { ComponentType } from 'react';

import type { Audience } from '@/data/modules';

export interface ScreenProps<Params> {
  route: { params: Params };
}

export interface ScreenDefinition<Params> extends Audience {
  component: ComponentType<ScreenProps<Params>>;
  /** The path of the screen's deep link, after `rivetlog://`. */
  path?: string;
}

/** `Routes` maps each route name to its parameters. */
export type ScreenDefinitions<Routes> = { [Name in keyof Routes]: ScreenDefinition<Routes[Name]> };
