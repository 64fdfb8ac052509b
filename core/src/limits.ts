/** Limits that the client and the server both enforce. Lengths are in code points. */

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_BIO_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_FEEDBACK_LENGTH = 2000;

export const MAX_TITLE_LENGTH = 500;
export const MAX_AUTHOR_LENGTH = 200;
export const MAX_AUTHOR_COUNT = 20;

export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_FILE_BYTES = 5 * 1024 * 1024;

export const FIVE_SLOT_COUNT = 5;
export const MIN_SHARED_BOOKS_TO_MESSAGE = 2;
