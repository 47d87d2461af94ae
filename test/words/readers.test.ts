import * as accounts from "@amrai/core/contract/accounts";
import { listNotifications } from "@amrai/core/contract/notifications";
import { writeReview } from "@amrai/core/contract/reviews";
import { formatDay, howMany } from "@amrai/core/wording";
import { expect, test } from "vitest";
import { notify } from "../../server/src/features/notifications/notify";
import { noticeWords } from "../../server/src/features/notifications/wording";
import { notifyTeam } from "../../server/src/features/teams/notify-team";
import { book, completeStay, nightsFrom } from "../support/bookings";
import { useMarketplace } from "../support/marketplace";
import { useScene } from "../support/scene";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);

const asking = (language?: string) => ({ headers: language && { "accept-language": language } });

test("readers of two languages are answered at once, each in their own", async () => {
  const { id } = await book(market, scene.guest, scene.property, nightsFrom(market, 2, 1));
  const english = ["You can review a stay once it is completed.", "Enter 5 or less."];
  const hindi = ["स्टे पूरा होने के बाद ही रिव्यू लिखा जा सकता है।", "5 या उससे कम डालें।"];
  const readers = [
    ["hi", hindi],
    [undefined, english],
    ["gu, hi-IN;q=0.9, en;q=0.8", hindi],
    ["en-IN, hi;q=0.5", english],
    ["fr;;q=x", english],
  ] as const;
  const refusalOf = (stars: number, language?: string) =>
    scene.guest
      .call(writeReview, { ...asking(language), params: { id }, body: { stars, text } })
      .catch((refusal) => refusal);

  await Promise.all(
    [...readers, ...readers, ...readers].map(async ([language, words]) => {
      const { message } = await refusalOf(4, language);
      const { fields } = await refusalOf(9, language);
      expect([message, fields.stars]).toEqual(words);
    }),
  );
  expect((await scene.guest.send(accounts.getMe)).headers.get("vary")).toBe("accept-language");
});

test("a notice is worded for its reader, or else reads as it was written", async () => {
  const { owner, guest, property } = scene;
  const stay = await book(market, guest, property, nightsFrom(market, 2, 1));
  await completeStay(market, stay);
  const review = { params: { id: stay.id }, body: { stars: 4, text } };
  // The repeat acts no more for being in another language.
  for (const language of ["hi", "en"]) {
    const headers = { "accept-language": language, "idempotency-key": stay.id };
    await guest.call(writeReview, { ...review, headers });
  }
  const old = { userId: owner.id, type: "news", title: "Old", body: "News." };
  await notify(market.db, old, market.clock.now());
  await notify(market.db, { ...old, wording: { code: "gone", figures: {} } }, market.clock.now());

  const titles = async (language?: string) =>
    (await owner.call(listNotifications, asking(language))).items
      .slice(0, 3)
      .map(({ title }) => title);
  expect(await titles("hi")).toEqual(["Old", "Old", "एक मेहमान ने आपको 4 स्टार दिए"]);
  expect(await titles()).toEqual(["Old", "Old", "A guest gave you 4 stars"]);
});

test("a push, an email and a text go in the account's language", async () => {
  const { owner, property } = scene;
  const [pushToken, phone] = ["ExponentPushToken[hindi]", "+919701234599"];
  await owner.call(accounts.registerDevice, { body: { pushToken } });
  await owner.call(accounts.saveLanguage, { body: { language: "hi" } });
  await market.db
    .updateTable("users")
    .set({ phone, phoneConfirmed: true })
    .where("id", "=", owner.id)
    .execute();
  const words = noticeWords("tried", (date: string) => ({
    title: formatDay(date),
    body: howMany.nights(2),
    earnings: howMany.days(3),
    sms: { template: "booking_cancelled", values: { place: "Farm", date: formatDay(date) } },
  }));
  const notice = { ...words("2027-02-12"), type: "news", email: true, propertyId: property.id };
  await notifyTeam(market.db, { ...notice, to: "manage_bookings" }, market.clock.now());
  await market.settle();

  expect(market.push.sent(pushToken)).toMatchObject([
    { title: "शुक्र 12 फ़रवरी", body: "2 रातें 3 दिन" },
  ]);
  expect(market.mail.sent(owner.email).map((mail) => mail.text)).toContainEqual(
    expect.stringMatching(/^शुक्र 12 फ़रवरी[^]*कोई सवाल है/),
  );
  expect(market.sms.sent(phone)[0]!.text).toContain("Farm की शुक्र 12 फ़रवरी की बुकिंग कैंसल");
});

const text = "A lovely lawn, and the pool was spotless.";
