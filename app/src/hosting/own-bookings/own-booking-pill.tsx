import { Pill } from "../../ui/pill";

export function OwnBookingPill() {
  return <Pill label="Your own booking" tone="accent" />;
}
