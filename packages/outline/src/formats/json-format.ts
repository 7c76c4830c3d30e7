export const JSON_FORMAT = "nested-list-notes";
/** Rises when an older app would misread a file, not when a field is added. */
export const JSON_VERSION = 1;
