export const reviewWarning =
  "Guests can't find or book your listing until we have approved it again. Existing bookings stand.";
