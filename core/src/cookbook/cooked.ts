const FIRST_YEAR = 1970;

/** A day in the log is its local noon, so logging it twice, or on two devices, logs it once. */
export function cookedDay(time: number): number {
  return new Date(time).setHours(12, 0, 0, 0);
}

/** The local day as `YYYY-MM-DD`. */
export function dayText(time: number): string {
  const date = new Date(time);
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** Null unless the text is a day that has begun. */
export function readCookedDay(text: string, now: number): number | null {
  const date = new Date(`${text}T12:00:00`);
  const time = date.getTime();
  const isDay = dayText(time) === text && date.getFullYear() >= FIRST_YEAR;
  return isDay && time <= cookedDay(now) ? time : null;
}
