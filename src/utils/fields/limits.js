export const MAX_MATERIALS = 1000;
export const MAX_RECORDS = 50000;

/** Storage holds rows in 272 values of up to 2 MB, so they never come to more than 544 MB. */
export const MAX_BACKUP_MB = 600;
