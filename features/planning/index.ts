export { AbsenceForm } from './availability/absence-form';
export { Availability } from './availability/availability';
export { PlanningBoard } from './planning-board';
