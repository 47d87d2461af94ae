import { replyToReview, writeReview } from "@amrai/core/contract/reviews";
import { seededDice } from "../pictures/dice";
import type { Place } from "./open-listings";
import type { Story } from "./story";

/** Each season's stays are booked on its first day, and reviewed on the first day of the next. */
const seasons = [
  { season: -152, nights: 1 },
  { season: -122, nights: 2 },
  { season: -92, nights: 1 },
  { season: -62, nights: 2 },
  { season: -32, nights: 3 },
];
const seasonDays = 30;

const reviews = [
  [
    5,
    "Spotless rooms, a huge lawn and a caretaker who thought of everything before we did. The children cried when we left.",
  ],
  [
    5,
    "We came for my mother's sixtieth and she has not stopped talking about it. It looks just like the pictures.",
  ],
  [
    4,
    "Lovely house and very peaceful. The last kilometre is a mud road, so go slowly in a small car.",
    "Thank you! We are having that stretch levelled before the rains.",
  ],
  [
    5,
    "Chai on the veranda at sunrise was worth the drive by itself. We have already picked our next dates.",
  ],
  [
    5,
    "Eight college friends, one weekend, no complaints. Good beds, hot water in every bathroom, and nobody hurried us out.",
  ],
  [
    4,
    "Great value for a group. The kitchen has all you need, but bring your own coffee. Mobile signal comes and goes.",
  ],
  [
    5,
    "The home-cooked dinner was the best meal we have had all year. Ask for it a day ahead.",
    "I have read this out to our cook, who is delighted. Do come again.",
  ],
  [
    5,
    "So quiet that we slept until ten. The directions were exact and the host answered the phone at once.",
  ],
  [
    3,
    "A beautiful garden, but the power went twice in the evening and one bedroom stayed warm.",
    "We are sorry about that night. The wiring has since been redone.",
  ],
  [
    5,
    "Took the whole team here after a long quarter. Plenty of corners to talk in, and space for a proper cricket match.",
  ],
  [4, "Clean, comfortable and easy to reach. Carry mosquito cream for the evenings outside."],
  [
    5,
    "My parents, our toddler and even my brother were happy, which has never happened on one holiday.",
  ],
  [5, "बहुत सुंदर और शांत जगह है। खाना घर जैसा था और बच्चों ने खूब मज़े किए। हम फिर आएँगे।"],
] as const;

/** Five months of stays, which give the listings their ratings and the demo owner an income. */
export function planPastStays(story: Story) {
  const dice = seededDice("past stays");
  const visits = story.places.flatMap((place) =>
    seasons
      .filter(() => place.host === story.owner || dice.chance(0.42))
      .map((season) => ({ place, ...season })),
  );
  visits.forEach(({ place, season, nights }, turn) => {
    const arrival = story.friday(season + dice.whole(2, 18));
    planVisit(story, place, { season, arrival, nights, turn });
  });
}

function planVisit(
  story: Story,
  place: Place,
  { season, arrival, nights, turn }: Record<"season" | "arrival" | "nights" | "turn", number>,
) {
  const traveller = story.travellers[turn % story.travellers.length] ?? story.guest;
  const [stars, text, reply] = reviews[turn % reviews.length] ?? reviews[0];
  const stay = { ...story.nights(arrival, nights), guests: place.baseGuests };
  const booking = story.on(season, () => story.book(traveller, place, stay));
  void story.on(season + seasonDays, async () => {
    const { id } = await traveller.call(writeReview, {
      params: await booking,
      body: { stars, text },
    });
    if (reply) await place.host.call(replyToReview, { params: { id }, body: { text: reply } });
  });
}
