import { amenityNames } from "@amrai/core/listing";
import type { Amenity } from "@amrai/core/listing";
import { t } from "@amrai/core/translate";
import { memo, useState } from "react";
import { useLanguage } from "../../api/language";
import { Button } from "../../ui/button";
import { amenityIcons } from "./amenity-icons";
import { Fact, Facts } from "./facts";

export const Amenities = memo(function Amenities({
  amenities,
  atFirst,
}: {
  amenities: Amenity[];
  atFirst?: number;
}) {
  useLanguage();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Facts>
        {amenities.slice(0, isOpen ? undefined : atFirst).map((amenity) => (
          <Fact key={amenity} icon={amenityIcons[amenity]} text={amenityNames[amenity]} />
        ))}
      </Facts>
      {amenities.length > (atFirst ?? Infinity) && (
        <Button
          small
          variant="link"
          aria-expanded={isOpen}
          label={isOpen ? t("Show fewer") : t("Show all {count}", { count: amenities.length })}
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </>
  );
});
