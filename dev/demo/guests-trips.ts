import { cancelBooking, previewCancellation } from "@amrai/core/contract/bookings";
import { saveProperty } from "@amrai/core/contract/wishlist";
import type { Story } from "./story";

const saved = [
  "Baori Haveli",
  "Hapus House",
  "Vennela Farms",
  "Osman Sagar Lake House",
  "Gulmohar Bagh",
];

/** Gives guest@example.com a wishlist, a past trip, a cancelled one and a request. */
export function planGuestsTrips({ guest, on, book, pay, place, nights, friday }: Story) {
  // Midweek, when the other past stays leave every house free.
  const lastTrip = { ...nights(friday(-16) + 3, 2), guests: 6 };
  void on(-32, () => book(guest, place("Ananthagiri Cabins"), lastTrip));

  const calledOff = on(-32, () =>
    book(guest, place("Naral Wadi"), { ...nights(friday(20), 2), guests: 8 }),
  );
  void on(-2, async () => {
    const params = await calledOff;
    const { refundAmount } = await guest.call(previewCancellation, { params });
    await guest.call(cancelBooking, { params, body: { expectedRefund: refundAmount } });
  });

  void on(0, async () => {
    await pay(guest, place("Savandurga Lakeview"), { ...nights(friday(36), 2), guests: 6 });
    for (const name of saved) await guest.call(saveProperty, { params: { id: place(name).id } });
  });
}
