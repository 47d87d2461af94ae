import { stateName } from "./states";
import { t, translated } from "./translate";

/** A city's or a state's name in the reader's language. Any other place stays as it was typed. */
export function nameOfPlace(name: string): string {
  const city = cityNames[name];
  return typeof city === "string" ? city : stateName(name);
}

const cityNames: Record<string, string> = translated(() => ({
  Agra: t("Agra"),
  Ahmedabad: t("Ahmedabad"),
  Alibaug: t("Alibaug"),
  Amritsar: t("Amritsar"),
  Bengaluru: t("Bengaluru"),
  Bhopal: t("Bhopal"),
  Bhubaneswar: t("Bhubaneswar"),
  Chennai: t("Chennai"),
  Coimbatore: t("Coimbatore"),
  Dehradun: t("Dehradun"),
  Faridabad: t("Faridabad"),
  Ghaziabad: t("Ghaziabad"),
  Gurugram: t("Gurugram"),
  Guwahati: t("Guwahati"),
  Hyderabad: t("Hyderabad"),
  Indore: t("Indore"),
  Jaipur: t("Jaipur"),
  Jodhpur: t("Jodhpur"),
  Kanpur: t("Kanpur"),
  Karjat: t("Karjat"),
  Kochi: t("Kochi"),
  Kolkata: t("Kolkata"),
  Lonavala: t("Lonavala"),
  Lucknow: t("Lucknow"),
  Ludhiana: t("Ludhiana"),
  Mahabaleshwar: t("Mahabaleshwar"),
  Mangaluru: t("Mangaluru"),
  Mumbai: t("Mumbai"),
  Mysuru: t("Mysuru"),
  Nagpur: t("Nagpur"),
  Nashik: t("Nashik"),
  "Navi Mumbai": t("Navi Mumbai"),
  Noida: t("Noida"),
  Panaji: t("Panaji"),
  Patna: t("Patna"),
  Pune: t("Pune"),
  Raipur: t("Raipur"),
  Rajkot: t("Rajkot"),
  Ranchi: t("Ranchi"),
  Surat: t("Surat"),
  Thane: t("Thane"),
  Thiruvananthapuram: t("Thiruvananthapuram"),
  Udaipur: t("Udaipur"),
  Vadodara: t("Vadodara"),
  Varanasi: t("Varanasi"),
  Vijayawada: t("Vijayawada"),
  Visakhapatnam: t("Visakhapatnam"),
}));
