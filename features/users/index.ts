export { UserPicker } from './user-picker';
export { TeamPicker } from './team-picker';
