import { shareLink } from "../../ui/share";

export const shareListing = (id: string, { name, town }: Record<"name" | "town", string>) =>
  shareLink({
    message: `Come and stay at ${name}, ${town}. See dates and prices:`,
    path: `/stays/${id}`,
  });
