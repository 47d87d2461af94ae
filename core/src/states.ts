import { parsed } from "./schema";
import { t, translated } from "./translate";

/** India's states and union territories, each with a point near its middle for a map to open on. */
export const stateCentres: Record<string, { lat: number; lng: number }> = {
  "Andaman and Nicobar Islands": { lat: 11.7, lng: 92.7 },
  "Andhra Pradesh": { lat: 15.9, lng: 79.7 },
  "Arunachal Pradesh": { lat: 28.2, lng: 94.7 },
  Assam: { lat: 26.2, lng: 92.9 },
  Bihar: { lat: 25.6, lng: 85.6 },
  Chandigarh: { lat: 30.7, lng: 76.8 },
  Chhattisgarh: { lat: 21.3, lng: 81.9 },
  "Dadra and Nagar Haveli and Daman and Diu": { lat: 20.3, lng: 73 },
  Delhi: { lat: 28.6, lng: 77.2 },
  Goa: { lat: 15.4, lng: 74 },
  Gujarat: { lat: 22.7, lng: 71.6 },
  Haryana: { lat: 29.1, lng: 76.3 },
  "Himachal Pradesh": { lat: 31.8, lng: 77.2 },
  "Jammu and Kashmir": { lat: 33.6, lng: 75 },
  Jharkhand: { lat: 23.6, lng: 85.3 },
  Karnataka: { lat: 14.5, lng: 76 },
  Kerala: { lat: 10.4, lng: 76.4 },
  Ladakh: { lat: 34.2, lng: 77.6 },
  Lakshadweep: { lat: 10.6, lng: 72.6 },
  "Madhya Pradesh": { lat: 23.5, lng: 78 },
  Maharashtra: { lat: 19.3, lng: 75.3 },
  Manipur: { lat: 24.7, lng: 93.9 },
  Meghalaya: { lat: 25.5, lng: 91.3 },
  Mizoram: { lat: 23.3, lng: 92.8 },
  Nagaland: { lat: 26.1, lng: 94.5 },
  Odisha: { lat: 20.5, lng: 84.4 },
  Puducherry: { lat: 11.9, lng: 79.8 },
  Punjab: { lat: 30.9, lng: 75.4 },
  Rajasthan: { lat: 26.6, lng: 73.8 },
  Sikkim: { lat: 27.6, lng: 88.5 },
  "Tamil Nadu": { lat: 11, lng: 78.4 },
  Telangana: { lat: 17.8, lng: 79 },
  Tripura: { lat: 23.8, lng: 91.7 },
  "Uttar Pradesh": { lat: 26.9, lng: 80.6 },
  Uttarakhand: { lat: 30.1, lng: 79.2 },
  "West Bengal": { lat: 23.5, lng: 87.9 },
};

export const states = Object.keys(stateCentres);

/** For showing only: a state is stored and sent by its English name. Any other name is kept. */
export const stateName = (name: string): string =>
  states.includes(name) ? (shownNames[name] ?? name) : name;

const shownNames: Record<string, string> = translated(() => ({
  "Andaman and Nicobar Islands": t("Andaman and Nicobar Islands"),
  "Andhra Pradesh": t("Andhra Pradesh"),
  "Arunachal Pradesh": t("Arunachal Pradesh"),
  Assam: t("Assam"),
  Bihar: t("Bihar"),
  Chandigarh: t("Chandigarh"),
  Chhattisgarh: t("Chhattisgarh"),
  "Dadra and Nagar Haveli and Daman and Diu": t("Dadra and Nagar Haveli and Daman and Diu"),
  Delhi: t("Delhi"),
  Goa: t("Goa"),
  Gujarat: t("Gujarat"),
  Haryana: t("Haryana"),
  "Himachal Pradesh": t("Himachal Pradesh"),
  "Jammu and Kashmir": t("Jammu and Kashmir"),
  Jharkhand: t("Jharkhand"),
  Karnataka: t("Karnataka"),
  Kerala: t("Kerala"),
  Ladakh: t("Ladakh"),
  Lakshadweep: t("Lakshadweep"),
  "Madhya Pradesh": t("Madhya Pradesh"),
  Maharashtra: t("Maharashtra"),
  Manipur: t("Manipur"),
  Meghalaya: t("Meghalaya"),
  Mizoram: t("Mizoram"),
  Nagaland: t("Nagaland"),
  Odisha: t("Odisha"),
  Puducherry: t("Puducherry"),
  Punjab: t("Punjab"),
  Rajasthan: t("Rajasthan"),
  Sikkim: t("Sikkim"),
  "Tamil Nadu": t("Tamil Nadu"),
  Telangana: t("Telangana"),
  Tripura: t("Tripura"),
  "Uttar Pradesh": t("Uttar Pradesh"),
  Uttarakhand: t("Uttarakhand"),
  "West Bengal": t("West Bengal"),
}));

const lettersOf = (name: string) => name.toLowerCase().replace(/&/g, "and").replace(/\s/g, "");

export const state = translated(() =>
  parsed(
    (typed) => states.find((name) => lettersOf(name) === lettersOf(typed)),
    t("Choose a state or union territory of India."),
  ),
);
