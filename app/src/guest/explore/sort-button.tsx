import { sortNames } from "@amrai/core/search";
import type { Sort } from "@amrai/core/search";
import { t } from "@amrai/core/translate";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/button";
import { choicesOf } from "../../ui/choice";
import { Sheet } from "../../ui/sheet";
import { RadioChoices } from "../../ui/toggles";
import type { SearchProps } from "./search-in-link";

/** Sorting by distance needs a city to measure from. */
export function SortButton({ search, onChange, city }: SearchProps & { city?: string }) {
  const [open, setOpen] = useState(false);
  const options = choicesOf(sortNames).filter(({ value }) => city ?? value !== "distance");
  const sort = options.find(({ value }) => value === search.sort)?.value ?? "recommended";
  const choose = (chosen: Sort) => {
    setOpen(false);
    onChange({ sort: chosen === "recommended" ? undefined : chosen });
  };
  return (
    <>
      <Button
        small
        variant="quiet"
        icon={ArrowUpDown}
        label={sortNames[sort]}
        aria-label={t("Sort: {order}", { order: sortNames[sort] })}
        onPress={() => setOpen(true)}
        style={styles.flush}
      />
      <Sheet title={t("Sort by")} open={open} onClose={() => setOpen(false)}>
        <RadioChoices label={t("Sort by")} options={options} value={sort} onChange={choose} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0 } });
