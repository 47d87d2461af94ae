export const ownBookingsMigration = "";
