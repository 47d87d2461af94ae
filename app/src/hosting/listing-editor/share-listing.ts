import { t } from "@amrai/core/translate";
import { shareLink } from "../../ui/share";

export const shareListing = (id: string, { name, town }: Record<"name" | "town", string>) =>
  shareLink({
    message: t("Come and stay at {name}, {town}. See dates and prices:", { name, town }),
    path: `/stays/${id}`,
  });
