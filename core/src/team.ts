import { orElse } from "./or-else";
import { t, translated } from "./translate";

export const teamRoleNames = translated(() =>
  orElse(t("Team member"), {
    owner: t("Owner"),
    co_host: t("Co-host"),
    caretaker: t("Caretaker"),
  } as const),
);

export type TeamRole = keyof typeof teamRoleNames;
export const teamRoles = Object.keys(teamRoleNames) as TeamRole[];

export const invitedRoles = ["co_host", "caretaker"] as const;
export type InvitedRole = (typeof invitedRoles)[number];

export const invitationDays = 7;
/** Members and open invitations together, at one property. */
export const maxTeamSize = 20;
/** A caretaker learns of a stay this many days before it begins. */
export const caretakerDaysAhead = 7;

const hosts = ["owner", "co_host"] as const;

const table = {
  edit_listing: hosts,
  manage_calendar: hosts,
  /** Requests, changes, cancellations, reviews and messages. */
  manage_bookings: hosts,
  receive_guests: [...hosts, "caretaker"],
  see_earnings: ["owner"],
  manage_team: ["owner"],
  copy_listing: ["owner"],
  delete_listing: ["owner"],
} as const satisfies Record<string, readonly TeamRole[]>;

export type Permission = keyof typeof table;

/** Who in a property's team may do what there. */
export const permissions: Record<Permission, readonly TeamRole[]> = table;

export const may = (role: TeamRole, permission: Permission): boolean =>
  permissions[permission].includes(role);
