// A day key is a Gregorian "YYYY-MM-DD" and a month key "YYYY-MM", so keys sort as text. They are
// never built with Intl, whose calendar and digits follow the phone's settings.
import dayjs from "dayjs";

export const DAY_MS = 86_400_000;

const pad = (number, length = 2) => String(number).padStart(length, "0");

/** `month` counts from 1. */
export const makeDayKey = (year, month, day) => `${pad(year, 4)}-${pad(month)}-${pad(day)}`;

/** The day of an instant (epoch ms) in the phone's zone, as the zone was at that instant. */
export function dayKeyOf(instantMs) {
  const local = dayjs(instantMs);
  return makeDayKey(local.year(), local.month() + 1, local.date());
}

export const todayKey = (clock) => dayKeyOf(clock.now());

/** Days since 1970-01-01. Arithmetic on these is free of zones and daylight saving. */
export const dayNumber = (dayKey) => Date.parse(dayKey) / DAY_MS;

export const dayOfNumber = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);

/** False for anything but a real day: "2025-02-30" is not one. */
export function isDayKey(text) {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  const number = dayNumber(text);
  return Number.isInteger(number) && dayOfNumber(number) === text;
}

export const isMonthKey = (text) => isDayKey(`${text}-01`);

export const shiftDay = (dayKey, days) => dayOfNumber(dayNumber(dayKey) + days);

/** Every day from `from` to `to`, both included. */
export function daysFromTo(from, to) {
  const first = dayNumber(from);
  return Array.from({ length: dayNumber(to) - first + 1 }, (_, index) =>
    dayOfNumber(first + index),
  );
}

export const monthKeyOf = (dayKey) => dayKey.slice(0, 7);

export const shiftMonth = (monthKey, months) =>
  monthKeyOf(dayKeyOf(dayjs(`${monthKey}-15`).add(months, "month").valueOf()));

export const lastDayOf = (monthKey) => `${monthKey}-${dayjs(`${monthKey}-15`).daysInMonth()}`;

export const daysOfMonth = (monthKey) => daysFromTo(`${monthKey}-01`, lastDayOf(monthKey));

/** The instant (epoch ms) at which the phone's clock shows `time` ("hh:mm") on that day. */
export const instantOn = (dayKey, time = "00:00") => dayjs(`${dayKey}T${time}`).valueOf();
