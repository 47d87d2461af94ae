import { amenityNames } from "@amrai/core/listing";
import { partyNeedNames } from "@amrai/core/search";
import { t, translated } from "@amrai/core/translate";
import ChefHat from "lucide-react-native/icons/chef-hat";
import Flame from "lucide-react-native/icons/flame";
import Music from "lucide-react-native/icons/music";
import PawPrint from "lucide-react-native/icons/paw-print";
import Sun from "lucide-react-native/icons/sun";
import Sunset from "lucide-react-native/icons/sunset";
import Trees from "lucide-react-native/icons/trees";
import WavesLadder from "lucide-react-native/icons/waves-ladder";
import Zap from "lucide-react-native/icons/zap";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useLanguage } from "../../api/language";
import { BelowFold } from "../../ui/below-fold";
import { Chip, ChipRail } from "../../ui/chips";
import { KindSwitch } from "./kind-switch";
import type { SearchProps } from "./search-in-link";

const timesOfDay = translated(
  () =>
    [
      ["evening", t("Evening"), Sunset],
      ["day", t("Daytime"), Sun],
    ] as const,
);

const popularAmenities = [
  ["pool", WavesLadder],
  ["lawn", Trees],
  ["cook", ChefHat],
  ["bonfire", Flame],
] as const;

const popularNeeds = [
  ["music", Music],
  ["pets", PawPrint],
] as const;

export const QuickFilters = memo(function QuickFilters({ search, onChange }: SearchProps) {
  useLanguage();
  const { instantBook = false, amenities = [], partyNeeds = [] } = search;
  return (
    <ChipRail>
      <View style={styles.kinds}>
        <KindSwitch {...{ search, onChange }} />
      </View>
      {search.kind === "day" &&
        timesOfDay.map(([slotKind, label, icon]) => (
          <Chip
            key={slotKind}
            {...{ label, icon }}
            selected={search.slotKind === slotKind}
            onPress={() =>
              onChange({ slotKind: search.slotKind === slotKind ? undefined : slotKind })
            }
          />
        ))}
      <Chip
        label={t("Instant book")}
        icon={Zap}
        selected={instantBook}
        onPress={() => onChange({ instantBook: !instantBook })}
      />
      <BelowFold>
        {popularAmenities.map(([amenity, icon]) => (
          <Chip
            key={amenity}
            label={amenityNames[amenity]}
            icon={icon}
            selected={amenities.includes(amenity)}
            onPress={() => onChange({ amenities: toggled(amenities, amenity) })}
          />
        ))}
        {popularNeeds.map(([need, icon]) => (
          <Chip
            key={need}
            label={partyNeedNames[need]}
            icon={icon}
            selected={partyNeeds.includes(need)}
            onPress={() => onChange({ partyNeeds: toggled(partyNeeds, need) })}
          />
        ))}
      </BelowFold>
    </ChipRail>
  );
});

function toggled<T>(chosen: T[], value: T) {
  return chosen.includes(value) ? chosen.filter((each) => each !== value) : [...chosen, value];
}

const styles = StyleSheet.create({ kinds: { minWidth: 224 } });
