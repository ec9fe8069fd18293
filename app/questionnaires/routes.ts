import type { ScreenDefinitions } from '../navigation/types';

export interface QuestionnaireRoutes {
  Questionnaires: undefined;
  QuestionnaireResponse: { id: string };
}

export const QUESTIONNAIRE_SCREENS: ScreenDefinitions<QuestionnaireRoutes> = {
  Questionnaires: { component: () => null },
  QuestionnaireResponse: { component: () => null },
};
