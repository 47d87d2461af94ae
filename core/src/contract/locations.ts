import { pin } from "../fields";
import { list, number, object, string } from "../schema";
import { route } from "./route";

export const findDistricts = route({
  method: "GET",
  path: "/v1/districts",
  summary: "Suggest the districts in which a PIN code lies",
  access: "account",
  query: object({ pin }),
  reply: object({ items: list(object({ district: string(), state: string() })) }),
});

export const readMapLink = route({
  method: "GET",
  path: "/v1/map-position",
  summary: "Read the position in a Google Maps link, short or long",
  access: "account",
  query: object({ link: string(2000) }),
  reply: object({ lat: number(-90, 90), lng: number(-180, 180) }),
});
