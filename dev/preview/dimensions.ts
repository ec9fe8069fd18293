export const TOOLBAR_HEIGHT = 36;
export const PHONE_WIDTH = 390;
