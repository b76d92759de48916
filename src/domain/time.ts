import dayjs from 'dayjs';

const padNumber = (value: number) => String(value).padStart(2, '0');

/** 468 gives "7:48". Minutes do not roll over into hours. */
export function formatDuration(totalSec: number): string {
  const wholeSec = Math.round(totalSec);
  return `${Math.floor(wholeSec / 60)}:${padNumber(wholeSec % 60)}`;
}

/** 468 gives "07:48". */
export function formatClock(totalSec: number): string {
  return formatDuration(totalSec).padStart(5, '0');
}

/** 13260 gives "3:41". */
export function formatHoursAndMinutes(totalSec: number): string {
  return formatDuration(Math.floor(totalSec / 60));
}

/** 468 gives "00:07:48". */
export function formatTimestamp(totalSec: number): string {
  return `${formatHoursAndMinutes(totalSec)}:${padNumber(totalSec % 60)}`.padStart(8, '0');
}

/** Returns the YYYY-MM-DD date of epochMs in the device's time zone. */
export function formatLocalDate(epochMs: number): string {
  return dayjs(epochMs).format('YYYY-MM-DD');
}

/** Returns the latest 1 August on or before date; handball seasons begin after the summer. */
export function getSeasonStartDate(date: string): string {
  return `${dayjs(date).subtract(7, 'month').year()}-08-01`;
}

/** Returns formatLocalDate, memoised for a minute; every time zone's midnight is a whole minute. */
export function createDateReader(): (epochMs: number) => string {
  let cached = { epochMinute: NaN, date: '' };
  return (epochMs) => {
    const epochMinute = Math.floor(epochMs / 60_000);
    if (cached.epochMinute !== epochMinute)
      cached = { epochMinute, date: formatLocalDate(epochMs) };
    return cached.date;
  };
}
