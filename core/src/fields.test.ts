import fc from "fast-check";
import { afterEach, describe, expect, it, vi } from "vitest";
import { bankFields } from "./contract/kyc";
import { dateInIndia, datesBetween, instantAt, monthStart } from "./dates";
import {
  bankAccount,
  clockTime,
  email,
  ifsc,
  isoDate,
  line,
  oneTimeCode,
  pan,
  paragraphs,
  pin,
} from "./fields";
import { formatRupees, formatRupeesShort, parseRupees } from "./money";
import { formatPhone, mobile, phone } from "./phone";
import { upiId } from "./upi";
import { validate } from "./validate";
import { firstName, formatDay, formatInstant } from "./wording";

describe("what people type", () => {
  it.each([
    [" abcde 1234 f ", "ABCDE1234F", pan],
    ["hdfc 0001234", "HDFC0001234", ifsc],
    ["501 504", "501504", pin],
    [" Asha@Example.COM ", "asha@example.com", email],
    ["\u202aasha@example.com \u202c", "asha@example.com", email],
    ["\u200eHDFC0001234\u200b", "HDFC0001234", ifsc],
    ["098765 43210", "+919876543210", phone],
    ["+91 98765-43210", "+919876543210", phone],
    ["(+91) 98765 43210", "+919876543210", phone],
    ["\u202a+91 98765 43210\u202c", "+919876543210", phone],
    ["919876543210", "+919876543210", phone],
    ["D\u2019Souza  & Sons", "D'Souza and Sons", bankFields.bankHolder],
    ["R&B Farms", "R and B Farms", bankFields.bankHolder],
    ["7 Hills Farms LLP", "7 Hills Farms LLP", bankFields.bankHolder],
    ["Rao, Asha", "Rao Asha", bankFields.bankHolder],
    ["Ramesh Patil (HUF)", "Ramesh Patil (HUF)", bankFields.bankHolder],
    ["José Farms – Goa Pvt. Ltd.", "Jose Farms - Goa Pvt. Ltd.", bankFields.bankHolder],
    ["९८७६५ ४३२१०", "+919876543210", mobile],
    ["౯౮౭౬౫౪౩౨౧౦", "+919876543210", phone],
    ["tel:+919876543210,", "+919876543210", mobile],
    ["040 2345 6789", "+914023456789", phone],
    ["022-2345 6789", "+912223456789", phone],
    ["+91 (02114) 273456", "+912114273456", phone],
    ["४१०४०१", "410401", pin],
    ["১২৩ ৪৫৬.", "123456", oneTimeCode],
    ["૫૦૧૦–૦૧૨૩", "50100123", bankAccount],
    ["ABCDE१२३४F।", "ABCDE1234F", pan],
    ["१८:३०", "18:30", clockTime],
    ["asha@example.com. ", "asha@example.com", email],
    ["<mailto:Asha@example.com>,", "asha@example.com", email],
    ["asha@okhdfcbank. ", "asha@okhdfcbank", upiId],
    ["“९८७६५४३२१०@ybl”", "9876543210@ybl", upiId],
    ["50100123@HDFC0001234.ifsc.npci", "50100123@hdfc0001234.ifsc.npci", upiId],
    ["  आशा \n राव ", "आशा राव", line(1, 80)],
    [" 😀😀\r\n😀 ", "😀😀\n😀", paragraphs(4, 4)],
  ])("%j is stored as %j", (typed, stored, field) => {
    expect(validate(field, typed)).toEqual({ value: stored });
  });

  it.each([
    ["ABCD12345F", "ABCDE1234F", pan],
    ["HDFCO001234", "fifth is a zero", ifsc],
    ["2027-02-30", "real date", isoDate],
    ["12345", "mobile number", phone],
    ["98765 43210 / 98765 43211", "mobile number", phone],
    ["040 2345 6789", "mobile number", mobile],
    ["2345 6789", "landline, like 040", phone],
    ["58765 43210", "mobile number", phone],
    ["asha@example.com", "an email address", upiId],
    ["asha@my-farm.co.in.", "an email address", upiId],
    ["asha", "A UPI ID looks like", upiId],
    ["...", "email address", email],
    ["आशा राव", "English letters", bankFields.bankHolder],
    ["50100123", "full name", bankFields.bankHolder],
    ["\u200b \u200e", "required", line(1, 80)],
    ["a\0b", "unreadable", line(1, 80)],
    ["a\ud800", "unreadable", line(1, 80)],
    ["😀😀  ", "at least 3", paragraphs(3, 10)],
  ])("%j is refused with its cause", (typed, cause, field) => {
    expect(validate(field, typed).fields).toEqual({ "": expect.stringContaining(cause) });
  });

  it.each("deva beng guru gujr orya tamldec telu knda mlym arab arabext tibt olck mtei".split(" "))(
    "the digits of %s are digits",
    (numberingSystem) => {
      const typed = (9876543210).toLocaleString("en", { numberingSystem, useGrouping: false });
      expect(typed).not.toMatch(/\d/);
      expect(validate(mobile, typed)).toEqual({ value: "+919876543210" });
    },
  );

  it.each(["+91 98765 43210", "+91 40 2345 6789", "+971501234567"])("%s reads back", (shown) => {
    expect(formatPhone((validate(phone, shown) as { value: string }).value)).toBe(shown);
  });

  it.each([
    ["Dr. Nisha Kapoor", "Nisha"],
    ["Smt. Asha Rao", "Asha"],
    ["DR.K.Asha", "Asha"],
    ["Lt Col (Retd) Vikram Singh", "Vikram"],
    ["श्रीमती आशा राव", "आशा"],
    ["Asha. K", "Asha"],
    ["Srinivas Rao", "Srinivas"],
    ["Dr. K", "Dr. K"],
  ])("%s is %s in public", (name, shown) => {
    expect(firstName(name)).toBe(shown);
  });
});

describe("amounts", () => {
  it.each([
    "8000",
    "8,000",
    "₹ 8,000.00",
    "Rs. 8000/-",
    " inr 8 000 ",
    "8k",
    "8 K",
    "8000 rs",
    "8000rs.",
    "८०००",
    "\u202a₹8,000\u202c",
    "8\u00a0000",
    "₨ 8,000/- only",
    "८ हज़ार रुपये",
  ])("reads %j", (typed) => {
    expect(parseRupees(typed)).toBe(8000_00);
  });

  it.each([
    ["1.5 lakh", 1_50_000_00],
    ["1.1 lacs", 1_10_000_00],
    ["₹8.5k", 8500_00],
    ["₹1.05L", 1_05_000_00],
    ["0.25 करोड़", 25_00_000_00],
  ])("reads %j as %i paise", (typed, paise) => {
    expect(parseRupees(typed)).toBe(paise);
  });

  it.each(["", "80,00", "8.000", "-5", "8m", "1,5 lakh", "8-10k", "1 lakh 50", "k", "1e3", "$80"])(
    "does not guess at %j",
    (typed) => {
      expect(parseRupees(typed)).toBeUndefined();
    },
  );

  it("are grouped as in India, and read back whole", () => {
    const indian = new Intl.NumberFormat("en-IN", { style: "currency", currency: "INR" });
    fc.assert(
      fc.property(fc.nat(), (amount) => {
        expect(formatRupees(amount)).toBe(indian.format(amount / 100));
        expect(parseRupees(formatRupees(amount))).toBe(amount);
      }),
      { seed: 20270107 },
    );
  });

  it("shorten to thousands, lakhs and crores", () => {
    expect(
      [950_00, 8500_00, 99_990_00, 1_05_000_00, 12_34_000_00, 2_50_00_000_00].map(
        formatRupeesShort,
      ),
    ).toEqual(["₹950", "₹8.5k", "₹1L", "₹1.05L", "₹12.3L", "₹2.5Cr"]);
  });
});

describe("dates", () => {
  afterEach(() => vi.unstubAllEnvs());

  it.each([
    ["UTC", 18],
    ["Asia/Kolkata", 0],
    ["America/Los_Angeles", 10],
  ])("are India's when the machine is in %s", (zone, localHour) => {
    vi.stubEnv("TZ", zone);
    const midnight = instantAt("2027-02-12", "00:00");
    expect(midnight.getHours()).toBe(localHour);
    expect(dateInIndia(midnight)).toBe("2027-02-12");
    expect(formatDay("2027-02-12")).toBe("Fri 12 Feb");
    expect(formatInstant("2027-02-11T18:29:00Z")).toBe("Thu 11 Feb, 11:59 pm");
    expect(datesBetween("2027-03-13", "2027-03-16")).toEqual([
      "2027-03-13",
      "2027-03-14",
      "2027-03-15",
    ]);
    expect(monthStart("2027-01-31", 1)).toBe("2027-02-01");
  });
});
