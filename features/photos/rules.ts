export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_EDGE = 1600;
