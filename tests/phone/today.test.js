import { system } from "./doubles/system.js";
import { DAY_MS } from "../../diary/days.js";
import { useClock, watchToday } from "../../stores/today.js";

jest.mock("../../services/index.js", () => ({ services: { clock: Date } }));

/** Hermes's DateCache.cpp: 32 stretches of time, and the zone is read only for a date outside them. */
function cacheZoneAsHermes(phone) {
  let [offset, stretches] = [phone.offset, []];
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockImplementation(function () {
    const answer = offset;
    if (stretches.some((instant) => Math.abs(instant - this) < 19 * DAY_MS)) return answer;
    stretches = phone.offset === offset ? [...stretches.slice(-31), this.getTime()] : [];
    offset = phone.offset;
    return answer;
  });
}

test("a new zone is noticed at once, however long the app has run", () => {
  const phone = { offset: 0 };
  cacheZoneAsHermes(phone);
  const stop = watchToday();
  const noticed = [-540, 420].map((offset) => {
    for (let checks = 0; checks < 100; checks++) system.setAppState("active");
    phone.offset = offset;
    system.setAppState("active");
    return useClock.getState().zoneOffset;
  });
  stop();
  expect(noticed).toEqual([-540, 420]);
});
