export { ActivitySection } from './detail/activity-section';
export { Checklist } from './detail/checklist';
export { InterventionHeading } from './detail/intervention-heading';
export { InterventionMenu } from './detail/intervention-menu';
export { LinkedWork } from './detail/linked-work';
export { ReportSection, useReportEditor } from './detail/report-section';
export { TeamSection } from './detail/team-section';
export { WorkActions } from './detail/work-actions';
export { FailureSection } from './failure/failure-section';
export { InterventionForm, type InterventionPresets } from './form/intervention-form';
export { NewInterventionButton } from './form/new-intervention-button';
export { EquipmentHistory, OpenWorkBadges } from './list/equipment-work';
export { InterventionCard, InterventionCards } from './list/intervention-card';
export { InterventionList } from './list/intervention-list';
export { MyWork, SiteWork } from './list/today-work';
export { ManagerWork } from './manager/manager-work';
export type { QueueName } from './manager/queries';
export { WorkQueue } from './manager/work-queue';
export { createIntervention, updateAssignees } from './mutations';
export {
  type InterventionDetails,
  listInterventions,
  useInterventionDetails,
} from './queries';
export { getOverdueMs, isOpen, sumWorkedMs } from './rules';
export { ShareReportButton } from './pdf/share-report-button';
export { useReportSharing } from './pdf/use-report-sharing';
export { SignatureSection } from './signature/signature-section';
export { TimeSection } from './time/time-section';
export { interventionFormat } from './spreadsheet/format';
