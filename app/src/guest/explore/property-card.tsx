import type { PropertyCard as Found, Search } from "@amrai/core/contract/search";
import type { SavedProperty } from "@amrai/core/contract/wishlist";
import Zap from "lucide-react-native/icons/zap";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useNav } from "../../navigation/use-nav";
import { Heart } from "../../shared/wishlist/heart";
import { Photo } from "../../ui/photo";
import { Pill } from "../../ui/pill";
import { radius, space } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { CardFacts } from "./card-facts";

export type Shown = Omit<SavedProperty, "onSale"> & Partial<SavedProperty & Found>;

interface PropertyCardProps {
  property: Shown;
  /** The search that found it, whose party carries over to its page. */
  search?: Search;
}

export const cardGrid = { columnWidth: 270, gap: 7 };

export const PropertyCard = memo(function PropertyCard({ property, search }: PropertyCardProps) {
  const { id, name, cover, instantBook, onSale = true } = property;
  const open = useOpenProperty(property, search);
  return (
    <View>
      <Touchable role="link" disabled={!onSale} onPress={open} style={styles.card}>
        <Photo photo={cover} size="card" style={[styles.photo, !onSale && styles.faded]} />
        <CardFacts {...{ property, search }} />
        <View style={styles.badge}>
          {!onSale && <Pill label="Not taking bookings" />}
          {onSale && instantBook && <Pill label="Instant book" tone="success" icon={Zap} />}
        </View>
      </Touchable>
      <Heart propertyId={id} name={name} style={styles.heart} />
    </View>
  );
});

export function useOpenProperty({ id, stay }: Shown, { guests, visitors, occasion }: Search = {}) {
  const nav = useNav();
  const dates = stay?.slotId
    ? { checkIn: stay.checkIn, slotId: stay.slotId }
    : { checkIn: stay?.checkIn, checkOut: stay?.checkOut };
  const party = { guests, visitors, occasion };
  return () => nav.go("Property", { id, ...dates, ...party });
}

const styles = StyleSheet.create({
  card: { gap: space(2.5), borderRadius: radius.large },
  photo: { aspectRatio: 4 / 3, borderRadius: radius.large },
  faded: { opacity: 0.5 },
  badge: { position: "absolute", top: space(3.5), left: space(3) },
  heart: { position: "absolute", top: space(1.5), right: space(1.5) },
});
