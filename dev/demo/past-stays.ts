import { seededDice } from "../pictures/dice";
import type { Place } from "./open-listings";
import type { Story } from "./story";

/** Each season's stays are booked on its first day, and reviewed on the first day of the next. */
const seasons = [-152, -122, -92, -62, -32];

/** Five months of stays, which give the listings their ratings and the demo owner an income. */
export function planPastStays(story: Story) {
  const dice = seededDice("past stays");
  const visits = story.places.flatMap((place) =>
    seasons
      .filter(() => place.host === story.owner || dice.chance(0.42))
      .map((season) => ({ place, season })),
  );
  visits.forEach(({ place, season }, turn) => {
    const arrival = story.friday(season + dice.whole(2, 18));
    planVisit(story, place, { season, arrival, turn });
  });
}

function planVisit(
  story: Story,
  place: Place,
  { season, arrival, turn }: Record<"season" | "arrival" | "turn", number>,
) {
  const traveller = story.travellers[turn % story.travellers.length] ?? story.guest;
  const stay = { ...story.nights(arrival, 1 + (turn % 2)), guests: place.baseGuests };
  void story.on(season, () => story.book(traveller, place, stay));
}
