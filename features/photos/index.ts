export { addPhoto, type PhotoParent } from './mutations';
export { PhotoImage } from './photo-image';
export { type ImageSource, PhotoSourceSheet } from './photo-source-sheet';
export { PhotoSection } from './photo-section';
