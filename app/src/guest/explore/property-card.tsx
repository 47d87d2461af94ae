import type { Search } from "@amrai/core/contract/search";
import { t } from "@amrai/core/translate";
import Zap from "lucide-react-native/icons/zap";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useLanguage } from "../../api/language";
import { useNav } from "../../navigation/use-nav";
import { Heart } from "../../shared/wishlist/heart";
import { Photo } from "../../ui/photo";
import { Pill } from "../../ui/pill";
import { radius, space } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { CardFacts } from "./card-facts";
import type { CardProperty } from "./card-facts";
import { CardPhotos } from "./card-photos";
import { carriedOver } from "./latest-search";

interface PropertyCardProps {
  property: CardProperty;
  /** The search whose dates and party carry over to its page. */
  search?: Search;
}

export const cardGrid = { columnWidth: 270, gap: 7 };

export const PropertyCard = memo(function PropertyCard(props: PropertyCardProps) {
  useLanguage();
  const { id, name } = props.property;
  return (
    <View>
      <PropertyLink {...props} />
      <Heart propertyId={id} name={name} style={styles.heart} />
    </View>
  );
});

/** A card without its heart. */
export function PropertyLink({ property, search }: PropertyCardProps) {
  const { id, cover, instantBook, onSale = true } = property;
  // A saved place has its nightly price, whatever was searched for.
  const isFound = property.stay !== undefined;
  const link = useLinkToProperty(property, search);
  return (
    <Touchable {...link} disabled={!onSale} style={styles.card}>
      {onSale ? (
        <View style={styles.photo}>
          {/* A phone recycles rows, and the key turns the next place's photos back to its cover. */}
          <CardPhotos key={id} property={property} onPress={link.onPress} />
        </View>
      ) : (
        <Photo photo={cover} size="card" style={[styles.photo, styles.faded]} />
      )}
      <CardFacts property={property} search={isFound ? search : undefined} />
      <View style={styles.badge}>
        {!onSale && <Pill label={t("Not taking bookings")} />}
        {onSale && instantBook && <Pill label={t("Instant book")} tone="success" icon={Zap} />}
      </View>
    </Touchable>
  );
}

export const useLinkToProperty = ({ id, stay }: CardProperty, search: Search = {}) =>
  useNav().link("Property", { id, ...carriedOver(search, stay) });

const styles = StyleSheet.create({
  card: { gap: space(2.5), borderRadius: radius.large },
  photo: { aspectRatio: 4 / 3, overflow: "hidden", borderRadius: radius.large },
  faded: { opacity: 0.5 },
  badge: { position: "absolute", top: space(3.5), left: space(3) },
  heart: { position: "absolute", top: space(1.5), right: space(1.5) },
});
