import { createHash } from "node:crypto";
import { expect, it } from "vitest";
import { agreementKinds, agreements, kycConsent } from "../agreements";
import { publicPages } from "./public-pages";

const pages = Object.values(publicPages);

// An acceptance names a version, so a released version's words and figures must never change. When
// this fails, raise the version in agreements.ts unless it is still unreleased, then copy the digest.
it("keeps each version of an agreement to its words", () => {
  const editions = agreementKinds.map((kind) => {
    const words =
      kind === "kycConsent" ? kycConsent() : pages.filter(({ agreement }) => agreement === kind);
    const digest = createHash("sha256").update(JSON.stringify(words)).digest("hex");
    return `${kind} ${agreements[kind].version} ${digest.slice(0, 8)}`;
  });
  expect(editions).toMatchInlineSnapshot(`
    [
      "terms 1 fdf33124",
      "privacy 1 8d6a66b7",
      "hostTerms 1 4f502b3e",
      "kycConsent 1 efc9817c",
    ]
  `);
});

it("links only to pages that anyone can open", () => {
  const blocks = pages.flatMap(({ sections }) => sections.flatMap((section) => section.blocks));
  const paths = blocks.flatMap((block) =>
    typeof block === "object" && "path" in block ? block.path : [],
  );
  expect(new Set(paths.filter((path) => !(path in publicPages)))).toEqual(
    new Set(["/delete-account"]),
  );
});

it("works the pricing page's example out as a booking would", () => {
  expect(publicPages["/pricing"].sections.at(-1)?.blocks).toMatchObject([
    { rows: ["₹33,000.00", "₹1,650.00", "₹34,650.00", "₹29,700.00"].map((value) => ({ value })) },
  ]);
});
