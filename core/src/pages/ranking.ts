import { inLanguage } from "../language";
import { ranking, sortNames } from "../search";
import type { PublicPage } from "./page";

/** The law asks for the factors in order of importance, to guests and to owners alike. */
export const howRankingWorks: PublicPage["sections"][number] = {
  heading: "How results are ordered",
  blocks: [
    `A search shows the approved places that are free and fit your group and filters. “${inLanguage("en", () => sortNames.recommended)}” orders them by these, most important first:`,
    {
      kind: "list",
      numbered: true,
      items: [
        `Guests' stars. Every place starts as if it had ${ranking.priorReviews} reviews of ${ranking.priorStars}, so one review doesn't decide, and many count for more.`,
        `Distance, when you search for a city. Every 50 km away counts as ${ranking.starsLostPerKm * 50} of a star less.`,
        `Instant booking, which counts as ${ranking.instantBookStars} of a star more.`,
      ],
    },
    "Nobody pays for a position, and everyone who makes the same search sees the same order. You can also sort by price, rating or distance.",
  ],
};
