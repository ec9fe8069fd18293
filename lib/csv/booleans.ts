import type { Names } from './types';

export const TRUE_NAMES: Names = {
  en: ['Yes', 'Y', 'True', '1', 'X'],
  fr: ['Oui', 'O', 'Vrai'],
};

export const FALSE_NAMES: Names = {
  en: ['No', 'N', 'False', '0'],
  fr: ['Non', 'Faux'],
};
