import { AppState } from "react-native";
import { create } from "zustand";
import { DAY_MS, instantOn, shiftDay, todayKey } from "../diary/days.js";
import { services } from "../services/index.js";

/** No event tells of a new zone or a clock set by hand, so the day is also checked this often. */
const CHECK_MS = 5000;

const read = () => ({
  today: todayKey(services.clock),
  zoneOffset: new Date(services.clock.now()).getTimezoneOffset(),
});

let probes = 0;

/**
 * Hermes keeps the zone that it started in until it meets a date that is not in its cache of 32.
 * So it is asked about 40 far-off dates in turn.
 */
function noticeNewZone() {
  const daysAhead = 60 * (3 + (probes++ % 40));
  new Date(services.clock.now() + daysAhead * DAY_MS).getTimezoneOffset();
}

export const useClock = create(read);

/** Today's day key. It moves at midnight and on a zone change. */
export const useToday = () => useClock((state) => state.today);

export function watchToday() {
  let timer;
  function check() {
    noticeNewZone();
    const known = useClock.getState();
    const now = read();
    if (now.today !== known.today || now.zoneOffset !== known.zoneOffset) useClock.setState(now);
    const untilMidnight = instantOn(shiftDay(now.today, 1)) - services.clock.now();
    clearTimeout(timer);
    timer = setTimeout(check, Math.min(CHECK_MS, untilMidnight));
  }
  check();
  const subscription = AppState.addEventListener("change", check);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
