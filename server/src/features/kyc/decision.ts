import { conflict } from "../../platform/errors";

/** A reviewer's answer to a KYC or a listing. With a reason it is a rejection. */
export interface Decision {
  staffId: string;
  id: string;
  version: number;
  reason?: string;
}

/** A decision holds only for what its reviewer read. */
export function ensureStillAsRead(
  current: { waiting: boolean; version: number },
  versionRead: number,
) {
  if (!current.waiting) throw conflict("not_waiting", "This is no longer waiting for review.");
  if (current.version !== versionRead) {
    throw conflict("changed", "The owner changed this while you were reading. Check it again.");
  }
}
