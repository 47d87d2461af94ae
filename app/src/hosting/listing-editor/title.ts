import { t } from "@amrai/core/translate";

/** A draft may have no name yet. */
export const titleOf = ({ name }: { name: string }) => name || t("Untitled listing");
