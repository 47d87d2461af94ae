// Core's wording of dates, told today's date, so that a day in another year shows its year.
/* oxlint-disable no-restricted-imports -- The rest of the app gets these functions from here. */
import type { Instant, IsoDate } from "@amrai/core/dates";
import { eachNight, formatNights } from "@amrai/core/nights";
import type { Nights } from "@amrai/core/nights";
import * as wording from "@amrai/core/wording";
import { serverToday } from "../api/server-clock";

export const formatDay = (date: IsoDate): string => wording.formatDay(date, serverToday());

export const formatDays = (from: IsoDate, to: IsoDate): string =>
  wording.formatDays(from, to, serverToday());

export const formatInstant = (instant: Date | Instant): string =>
  wording.formatInstant(instant, serverToday());

/** "Nights of Fri 12 to Sun 14 Feb": the very days that an owner's month colours. */
export const nightsLabel = (nights: Nights): string =>
  wording.keepDatesWhole(formatNights(eachNight(nights), serverToday()).replace(/^n/, "N"));
