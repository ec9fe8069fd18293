import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';

import type { IconName } from '@/data/icons';

import { type Color, useColor } from './text';

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decorative: the text or control around it carries the meaning. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactNode {
  return <MaterialIcons name={name} size={size} color={useColor(color)} aria-hidden />;
}
