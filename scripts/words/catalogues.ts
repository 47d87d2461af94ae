export const sourceRoots = ["core/src", "server/src", "app/src"];

const within = (parent: string, names: string) =>
  names.split(" ").map((name) => `${parent}/${name}/`);

/** The folders of each catalogue. A file belongs to the deepest one that holds it. */
const catalogues = {
  core: ["core/src/"],
  app: ["app/src/"],
  shared: ["app/src/shared/"],
  "guest-finding": ["app/src/guest/"],
  "guest-trips": within("app/src/guest", "trips groups"),
  "hosting-bookings": ["app/src/hosting/"],
  "hosting-listings": within("app/src/hosting", "listing-editor kyc tax"),
  server: ["server/src/"],
  "server-bookings": within(
    "server/src/features",
    "bookings calendar calendar-sync deposits diary groups messages offers own-bookings problems threads",
  ),
  "server-money": within(
    "server/src/features",
    "disputes earnings kyc payments payouts tax transfers",
  ),
};

export const catalogueNames = Object.keys(catalogues);

const deepestFirst = Object.entries(catalogues)
  .flatMap(([name, folders]) => folders.map((folder) => ({ name, folder })))
  .sort((a, b) => b.folder.length - a.folder.length);

export const catalogueOf = (file: string) =>
  deepestFirst.find(({ folder }) => file.startsWith(folder))?.name;

const english = {
  forStaff: /\/(staff|audit|ledger)[/.-]|\/by-staff\.ts|contract\/business\.ts/,
  staffsOwnWork:
    /\/(transfers\/|(debts-by-staff|guest-repayments|hold-payout|refund-obstacles|refund-unmatched-payment|kyc\/decision|review-kyc|listings\/suspension)\.ts)/,
  legalPages: /^core\/src\/pages\/(?!(farmhouse|places|site)\.ts)/,
  taxDocuments: /\/tax\/(pdf|returns)\//,
  forOperators:
    /^server\/src\/(adapters\/|production\/|main|platform\/(settings|migrate|http\/openapi))/,
  data: /migration\.ts$|\/places\/(cities|other-names|spelling)\.ts$/,
};

/** The files that may hold bare English. */
export const staysEnglish = new RegExp(
  Object.values(english)
    .map(({ source }) => source)
    .join("|"),
);
