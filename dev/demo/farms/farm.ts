import type { PropertyType } from "@amrai/core/listing";
import type { Scene } from "../../pictures/draw-picture";
import type { Architecture } from "../../pictures/houses";
import type { Landscape } from "../../pictures/landscape";
import type { Hour } from "../../pictures/light";

/** An invented property in a real village. The rest of its listing follows from these. */
export interface Farm {
  name: string;
  type: PropertyType;
  place: [town: string, district: string, state: string, pin: string, lat: number, lng: number];
  bedrooms: number;
  rupeesANight: number;
  look: [house: Architecture, setting: Landscape, cover: Scene, coverHour: Hour];
  onRequest?: true;
  hostsParties?: true;
  about: string;
}
