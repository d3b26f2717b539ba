export interface Range {
  min: number;
  max: number;
}

export const TEMPO_RANGE: Range = { min: 20, max: 300 };
export const CAPO_RANGE: Range = { min: 0, max: 11 };
export const TRANSPOSE_RANGE: Range = { min: -11, max: 11 };
export const DURATION_SECONDS_RANGE: Range = { min: 1, max: 86_400 };
export const SCROLL_SECONDS_RANGE: Range = { min: 5, max: 300 };
export const FONT_SCALE_RANGE: Range = { min: 0.8, max: 2 };

export const MAX_TITLE_LENGTH = 200;
export const MAX_ARTIST_LENGTH = 200;
/** Applies to the names of setlists, folders, bands and users. */
export const MAX_NAME_LENGTH = 100;
export const MAX_TAG_LENGTH = 50;
export const MAX_TAG_COUNT = 50;
export const MAX_ENTRY_NOTE_LENGTH = 500;
export const MAX_FILE_NAME_LENGTH = 255;

/** Measured in UTF-8. */
export const MAX_BODY_BYTES = 200 * 1024;
export const MAX_ATTACHMENT_BYTES = 50 * 1024 * 1024;

/** Applies to an archive both as a file and inflated. */
export const MAX_ARCHIVE_BYTES = 500 * 1024 * 1024;
export const MAX_ARCHIVE_MEMBER_BYTES = 100 * 1024 * 1024;
export const MAX_ARCHIVE_MEMBER_COUNT = 50_000;
