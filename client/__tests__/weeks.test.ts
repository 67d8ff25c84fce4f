import { sum } from "es-toolkit";
import * as fc from "fast-check";
import { describe, expect, it, vi } from "vitest";

import { daysOf, shiftWeek, toDay, weekOf, weeksBetween } from "@/lib/weeks/calendar";
import { dayLabel, weekLabel } from "@/lib/weeks/dateLabels";
import { accountFor, minutesAheadOfLastWeek, totalsOf } from "@/lib/weeks/totals";
import { averageBefore, trendWeeks } from "@/lib/weeks/trend";
import { minutesInZones } from "@/lib/zones/zoneTimes";

import { anyTimeZone } from "./support/arbitraries";
import { opened, steady } from "./support/recordings";

const at = Date.parse;
const run = (start, minutes) => opened(steady(start, start, minutes));
const THURSDAY = at("2027-01-07T12:00Z");
const anyWeekStart = fc.constantFrom("mon", "sun");

describe("the calendar", () => {
  it.each([
    ["Australia/Brisbane", "2027-01-04T06:00+10:00", "Mon 4 Jan", "4–10 Jan", 168],
    ["Europe/London", "2026-10-25T23:30Z", "Sun 25 Oct 2026", "19–25 Oct 2026", 169],
    ["America/Santiago", "2026-09-06T01:30-03:00", "Sun 6 Sep 2026", "31 Aug – 6 Sep 2026", 167],
  ])("in %s puts %s on %s", (zone, time, day, dates, hours) => {
    vi.stubEnv("TZ", zone);
    const week = weekOf(at(time), "mon");
    expect([dayLabel(at(time), 2027), weekLabel(week, 2027)]).toEqual([day, dates]);
    expect((week.end - week.start) / 3_600_000).toBe(hours);
  });

  it("tiles a year with weeks and days that change at local midnight", () => {
    fc.assert(
      fc.property(anyTimeZone, anyWeekStart, (zone, weekStart) => {
        vi.stubEnv("TZ", zone);
        const first = weekOf(at("2026-01-07T12:00Z"), weekStart);
        for (let n = 0, edge = first.start; n < 53; n++) {
          const week = shiftWeek(first, n);
          expect([weekOf(week.start, weekStart), weekOf(week.end - 1, weekStart)]).toEqual([
            week,
            week,
          ]);
          expect(weeksBetween(first, week)).toBe(n);
          for (const { start, end } of daysOf(week)) {
            expect([start, toDay(end - 1)]).toEqual([edge, toDay(start)]);
            edge = end;
          }
          expect(edge).toBe(week.end);
        }
      }),
      { numRuns: 50 },
    );
  });
});

describe("a week's totals", () => {
  it("follow the week start", () => {
    const runs = [run("2027-01-03T09:00Z", 30), run("2027-01-04T09:00Z", 40)];
    const minutes = (weekStart) =>
      minutesInZones(totalsOf(runs, weekOf(THURSDAY, weekStart)).zoneMs);
    expect([minutes("mon"), minutes("sun")]).toEqual([40, 70]);
  });

  it("give a run over midnight whole to the week it began in", () => {
    const runs = [run("2027-01-03T23:45Z", 60)];
    const week = weekOf(THURSDAY, "mon");
    expect(
      [shiftWeek(week, -1), week].map((period) => minutesInZones(totalsOf(runs, period).zoneMs)),
    ).toEqual([60, 0]);
  });

  it("compare with last week up to the same time on the clock, across a clock change", () => {
    vi.stubEnv("TZ", "Europe/London");
    const now = at("2026-10-27T12:00Z");
    const runs = [
      run("2026-10-20T11:30+01:00", 20),
      run("2026-10-20T12:30+01:00", 90),
      run("2026-10-26T08:00Z", 38),
    ];
    expect(minutesAheadOfLastWeek(runs, weekOf(now, "mon"), now)).toBe(18);
  });

  it("average the four weeks before, empty ones included, or as many as there are", () => {
    const week = weekOf(THURSDAY, "mon");
    const runs = [
      run("2026-12-22T09:00Z", 100),
      run("2026-12-29T09:00Z", 60),
      run("2027-01-05T09:00Z", 45),
    ];
    const average = (history) => averageBefore(runs, week, shiftWeek(week, -history));
    expect([9, 2].map((history) => minutesInZones(average(history).zoneMs))).toEqual([40, 80]);
    expect(average(0)).toBeNull();
  });

  it("keep the twelve columns still while the week shown moves among them", () => {
    const week = weekOf(THURSDAY, "mon");
    expect(trendWeeks(week, 11)).toEqual(trendWeeks(week, 0));
    expect([trendWeeks(week, 0)[11], trendWeeks(week, 12)[11]]).toEqual([
      week,
      shiftWeek(week, -12),
    ]);
  });

  const ms = fc.nat(7_200_000);
  const anyHistory = fc.array(
    fc.record({
      // Quarter hours through the autumn clock changes, so that many fall on a midnight.
      start: fc.nat(75 * 96).map((quarter) => at("2026-09-01T00:00Z") + quarter * 900_000),
      zoneMs: fc.tuple(ms, ms, ms, ms, ms, ms),
      unmeasuredMs: ms,
      duplicateOf: fc.constantFrom(null, null, null, "other"),
    }),
    { size: "medium" },
  );

  it("count each workout in exactly one week, and add days up to weeks", () => {
    fc.assert(
      fc.property(anyHistory, anyTimeZone, anyWeekStart, (history, zone, weekStart) => {
        vi.stubEnv("TZ", zone);
        const weeks = trendWeeks(weekOf(at("2026-11-17T12:00Z"), weekStart), 0).map((week) =>
          totalsOf(history, week),
        );
        const counted = history.filter(({ duplicateOf }) => duplicateOf === null);
        expect(sum(weeks.map(({ workouts }) => workouts))).toBe(counted.length);
        for (const week of weeks) {
          const days = daysOf(week.period).map((day) => totalsOf(history, day));
          expect(week.zoneMs.map((_, i) => sum(days.map(({ zoneMs }) => zoneMs[i])))).toEqual(
            week.zoneMs,
          );
        }
      }),
    );
  });

  it("account for every second in parts that add up", () => {
    fc.assert(
      fc.property(fc.tuple(ms, ms, ms, ms, ms, ms), ms, (zoneMs, unmeasuredMs) => {
        const { zones, inZones, below, unmeasured, total } = accountFor({ zoneMs, unmeasuredMs });
        expect([sum(zones), inZones + below + unmeasured]).toEqual([inZones, total]);
        expect(total).toBe(Math.round((sum(zoneMs) + unmeasuredMs) / 1000));
      }),
    );
  });
});
