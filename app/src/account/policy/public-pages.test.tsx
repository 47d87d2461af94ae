import { forEveryone, presentEdition } from "@amrai/core/agreements";
import { createSession, sendEmailCode } from "@amrai/core/contract/accounts";
import { acceptAgreements, getAgreements, getCompany } from "@amrai/core/contract/agreements";
import { createBooking, getQuote } from "@amrai/core/contract/bookings";
import { getProperty } from "@amrai/core/contract/property-page";
import { publicPages } from "@amrai/core/pages/public-pages";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { renderScreen } from "../../../test/render-screen";
import { refusal, reply } from "../../../test/stand-in-api";
import * as sample from "../../../test/stays";

const shown = forEveryone.map(presentEdition);
const areDue = reply(getAgreements, { accepted: [], due: shown });
const accepting = reply(acceptAgreements, { accepted: [], due: [] });
const press = async (text: string) => fireEventAsync.press(await screen.findByText(text));

test.each(Object.entries(publicPages))(
  "%s can be read with no account and no server, and leads to every other page",
  async (path, page) => {
    await renderScreen(path, { user: null, replies: [refusal(getCompany, 503)] });
    expect(await screen.findByText(page.summary)).toBeOnTheScreen();
    for (const { title } of Object.values(publicPages).filter((other) => other !== page)) {
      expect(screen.getAllByRole("link", { name: title })).not.toEqual([]);
    }
  },
);

test("Profile leads to the grievance officer, with only the details that are set", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const support = { email: "help@example.com", landline: null, mobile: null };
  const grievanceOfficer = {
    ...support,
    name: "Lata Iyer",
    designation: null,
    landline: "040 2345 6789",
  };
  const company = {
    name: null,
    address: null,
    cin: null,
    website: "https://amrai.test",
    support,
    grievanceOfficer,
  };
  await renderScreen("/profile", { user: null, replies: [reply(getCompany, company)] });
  await press("Contact and complaints");
  await screen.findByText("Lata Iyer");
  expect(screen.queryByText("Mobile")).toBeNull();
  await press("040 2345 6789");
  expect(openURL).toHaveBeenCalledWith("tel:04023456789");
});

test("signing in links to the terms, and records their acceptance", async () => {
  const user: any = { id: "new", name: "", email: "new@example.com", roles: ["guest"] };
  const replies = [reply(sendEmailCode), reply(createSession, { token: "token", user }), accepting];
  const { requests } = await renderScreen("/sign-in", { user: null, replies });
  await press("Terms of use");
  await screen.findByText("What is not allowed");
  await fireEventAsync.press(screen.getByLabelText("Back"));

  await fireEventAsync.changeText(await screen.findByLabelText(/^Email( or|$)/), user.email);
  await press("Email me a code");
  await fireEventAsync.changeText(await screen.findByLabelText("6-digit code"), "123456");
  await waitFor(() =>
    expect(requests.find(({ route }) => route === acceptAgreements)?.body).toEqual({ shown }),
  );
});

test("Profile asks for what is due, but not for a version whose words this app lacks", async () => {
  const due = [...shown, { agreement: "hostTerms" as const, version: 99 }];
  const replies = [reply(getAgreements, { accepted: [], due }), accepting];
  const { requests } = await renderScreen("/profile", { replies });
  await press("I agree");
  await waitFor(() => expect(screen.queryByText("I agree")).toBeNull());
  expect(requests.find(({ route }) => route === acceptAgreements)?.body).toEqual({ shown });
});

test("paying accepts the terms that are due, before anything is held", async () => {
  const { requests } = await renderScreen(`/stays/farm/checkout?${sample.chosenStay}`, {
    now: sample.now,
    replies: [
      areDue,
      accepting,
      reply(getProperty, sample.property),
      reply(getQuote, sample.quote),
      refusal(createBooking, 503),
    ],
  });
  await screen.findByText("By paying, you agree to our");
  await press("Pay ₹34,650.00");
  await screen.findByText("The server refused this.");
  const sent = requests.filter(({ body }) => body).map(({ path }) => path);
  expect(sent).toEqual([acceptAgreements.path, createBooking.path]);
});
