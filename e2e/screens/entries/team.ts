import { addMobile, signInByText, signUp } from "../../../test/support/people";
import { invite, joinTeam } from "../../../test/support/teams";
import type { BrowserMarketplace } from "../../support/browser-marketplace";
import { fill, press } from "../../support/controls";
import type { World } from "../data/owners";
import { loaded, loseSignal, pressing } from "../view";
import type { Entries } from "../view";

/** Teams, and the ways to sign in that their members use. */
export async function teamEntries(market: BrowserMarketplace, world: World): Promise<Entries> {
  const { owner, newcomer, palace, kothi, grove } = world;
  const caretaker = await signInByText(market, undefined, "रामस्वरूप यादव");
  const coHost = await signUp(market, { name: "Venkatanarasimharajuvaripeta Subrahmanyam" });
  await addMobile(market, coHost);
  await joinTeam(owner, palace, "caretaker", caretaker);
  for (const place of [palace, kothi]) await joinTeam(owner, place, "co_host", coHost);
  const invitation = { path: `/invitations/${(await invite(owner, palace, "caretaker")).token}` };
  const teamOf = ({ id }: { id: string }) => ({ path: `/host/listings/${id}/team`, as: owner });
  const gate = { path: "/host/gate", as: caretaker };
  const profile = (page: string) => ({ path: `/profile/${page}`, as: coHost });

  return {
    Team: {
      ...loaded(teamOf(palace)),
      empty: teamOf(grove),
      invite: { ...teamOf(palace), act: pressing("Invite someone") },
      link: { ...teamOf(kothi), act: pressing("Invite someone", "Make the link") },
      remove: { ...teamOf(palace), act: pressing(/^Remove /) },
      coHostsDashboard: { path: "/host", as: coHost },
    },
    Invitation: {
      ...loaded(invitation),
      signedIn: { ...invitation, as: newcomer },
      ended: { path: "/invitations/used", as: caretaker },
    },
    Gate: {
      ...loaded(gate),
      empty: { ...gate, as: newcomer },
      noSignal: { ...gate, act: loseSignal },
    },
    MyTeams: { ...loaded(profile("teams")), empty: { ...profile("teams"), as: newcomer } },
    SignInWays: {
      ...loaded(profile("sign-in")),
      onlyMobile: { ...profile("sign-in"), as: caretaker },
    },
    SignInAddress: {
      mobile: profile("sign-in/mobile"),
      email: profile("sign-in/email"),
      codes: {
        ...profile("sign-in/email"),
        act: (page) =>
          fill(page, { "New email": "new@example.com" }).then(() => press(page, "Email me a code")),
      },
      beforeHosting: { path: "/host/listings/new", as: caretaker },
    },
    RemoveEmail: { full: profile("remove-email") },
  };
}
