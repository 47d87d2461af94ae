export {};

declare module "../../platform/database" {
  interface Tables {
    /** The address of someone who has left, encrypted, until their refunds are done. */
    keptEmails: { userId: string; sealedEmail: Buffer };
  }
}
