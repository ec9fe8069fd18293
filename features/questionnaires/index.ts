export { InterventionQuestionnaire } from './intervention-questionnaire';
export { ResponsesToValidate } from './responses-to-validate';
export { QuestionnaireField } from './questionnaire-field';
