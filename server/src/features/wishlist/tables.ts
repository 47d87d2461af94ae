import "../../platform/database";

declare module "../../platform/database" {
  interface Tables {
    wishlistItems: { userId: string; propertyId: string; createdAt: Date };
  }
}
