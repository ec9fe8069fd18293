export { QuestionnaireForm } from './editor/questionnaire-form';
export { AnswerForm } from './fill/answer-form';
export { InterventionQuestionnaire } from './fill/intervention-questionnaire';
export { QuestionnaireDetail } from './library/questionnaire-detail';
export { QuestionnaireField } from './library/questionnaire-field';
export { QuestionnaireList } from './library/questionnaire-list';
export { type AnswerTarget, useAnswerContext, useResponseDetails } from './queries';
export { ResponseDetail } from './review/response-detail';
export { ResponsesToValidate } from './review/responses-to-validate';
