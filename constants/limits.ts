/** The server's limits on text. Fields enforce them so that a push is never refused for length. */
export const MAX_LINE_LENGTH = 200;
export const MAX_PARAGRAPH_LENGTH = 20_000;
