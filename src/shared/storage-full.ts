// As browsers, SQLite, Android, iOS and the app's own refusal say it.
const NO_ROOM =
  /QuotaExceeded|QUOTA_REACHED|SQLITE_FULL|SQLiteFull|disk is full|ENOSPC|No space left|out of space|enough space|storage-full/i;

/** Whether something failed because this device has no room left. */
export function isStorageFull(error: unknown): boolean {
  return NO_ROOM.test(String(error));
}
