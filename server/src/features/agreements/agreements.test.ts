import { agreements, presentEdition as present } from "@amrai/core/agreements";
import type { Edition } from "@amrai/core/agreements";
import * as api from "@amrai/core/contract/agreements";
import { deleteMe, downloadMyData } from "@amrai/core/contract/privacy";
import { expect, it, onTestFinished } from "vitest";
import { verifiedOwner } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp } from "../../../../test/support/people";
import type { Person } from "../../../../test/support/people";
import { announceChanges } from "./announce-changes";

const market = useMarketplace();

const accept = (person: Person, ...shown: Edition[]) =>
  person.call(api.acceptAgreements, { body: { shown } });

it("records who accepted which version once, and gives it in their download", async () => {
  const [asha, owner] = [await signUp(market), await verifiedOwner(market)];
  const both = [present("privacy"), present("terms")];
  const [{ accepted }] = await Promise.all([accept(asha, ...both), accept(asha, ...both)]);
  expect(accepted).toMatchObject(both);
  market.clock.advanceMinutes(5);

  expect(await accept(asha, ...both)).toEqual({ accepted, due: [] });
  expect(JSON.parse(await asha.call(downloadMyData)).acceptedAgreements).toEqual(accepted);
  expect((await owner.call(api.getAgreements)).due).toEqual(
    ["terms", "privacy", "hostTerms"].map(present),
  );
  await expect(accept(asha, { agreement: "terms", version: 99 })).rejects.toHaveProperty(
    "fields.shown",
  );
});

it("asks again for a new version, and tells once those who are still here and don't know", async () => {
  const [behind, early, gone] = [await signUp(market), await signUp(market), await signUp(market)];
  const former = present("terms");
  for (const person of [behind, early, gone]) await accept(person, former, present("privacy"));
  await gone.call(deleteMe);

  agreements.terms.version++;
  onTestFinished(() => void agreements.terms.version--);
  await accept(early, present("terms"));
  await Promise.all([announceChanges(market.deps), announceChanges(market.deps)]);
  expect((await accept(behind, former)).due).toEqual([present("terms")]);
  await market.advance(1);

  const told = ({ email }: Person) =>
    market.mail.sent(email).filter(({ subject }) => subject === "We have changed our Terms of use");
  expect([behind, early, gone].map((person) => told(person).length)).toEqual([1, 0, 0]);
  const { accepted, due } = await accept(behind, present("terms"));
  expect(accepted).toMatchObject([present("privacy"), former, present("terms")]);
  expect(due).toEqual([]);
});

it("starts without the company's details, and publishes those that are set", async () => {
  expect(await market.anyone.call(api.getCompany)).toMatchObject({
    name: null,
    grievanceOfficer: { name: null, email: "help@example.com" },
  });

  await market.restart({
    COMPANY_NAME: " Amrai Stays Private Limited ",
    COMPANY_CIN: "",
    GRIEVANCE_OFFICER: "Lata Iyer",
    GRIEVANCE_EMAIL: "Lata@Example.com",
    SUPPORT_LANDLINE: "040 2345 6789",
  });
  expect(await market.anyone.call(api.getCompany)).toMatchObject({
    name: "Amrai Stays Private Limited",
    cin: null,
    support: { landline: "040 2345 6789" },
    grievanceOfficer: { name: "Lata Iyer", email: "lata@example.com" },
  });
});
