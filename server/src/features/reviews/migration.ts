export const reviewsMigration = "";
