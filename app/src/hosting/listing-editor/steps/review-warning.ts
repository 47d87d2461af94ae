import { t } from "@amrai/core/translate";

export const reviewWarning = () =>
  t(
    "Guests can't find or book your listing until we have approved it again. Existing bookings stand.",
  );
