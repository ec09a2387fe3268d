export const MAX_IMAGE_MEGABYTES = 10;

/** An upload is held in memory. The command line streams, and takes larger files. */
export const MAX_IMPORT_MEGABYTES = 50;
