export interface LocalTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  timeOfDay: string;
  /** An OCPI `DayOfWeek`, such as `MONDAY`. */
  weekday: string;
}

// Creating a formatter costs more than normalising a location, and a feed has few time zones.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      weekday: 'long',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function getLocalTime(time: number, timeZone: string): LocalTime {
  const parts = Object.fromEntries(
    getFormatter(timeZone)
      .formatToParts(time)
      .map(part => [part.type, part.value]),
  );
  return {
    date: `${parts.year}-${parts.month}-${parts.day}`,
    timeOfDay: `${parts.hour}:${parts.minute}`,
    weekday: parts.weekday.toUpperCase(),
  };
}
