export { addPhoto, type PhotoParent } from './mutations';
export { PhotoSection } from './photo-section';
