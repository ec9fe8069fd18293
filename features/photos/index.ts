export { AddPhotoButton } from './add-photo-button';
export { addPhoto } from './mutations';
export { PhotoImage } from './photo-image';
export { type ImageSource, PhotoSourceSheet } from './photo-source-sheet';
export { PhotoSection } from './photo-section';
export { PhotoViewer } from './photo-viewer';
export { MAX_PHOTO_EDGE } from './rules';
