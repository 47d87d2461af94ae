import { expect, test } from "vitest";
import { maskContacts } from "./mask-contacts";
import { maskMark } from "./messages";

test.each([
  "9876543210",
  "98765 43210",
  "98765-43210",
  "+91 98765 43210",
  "+91-9876543210",
  "+91 90000 10000",
  "0091 98765 43210",
  "919876543210",
  "09876543210",
  "987 654 3210",
  "987.654.3210",
  "98 76 54 32 10",
  "98-12-10-22-33",
  "9 8 7 6 5 4 3 2 1 0",
  "9,8,7,6,5,4,3,2,1,0",
  "98765 - 43210",
  "98765\n43210",
  "98765\u200b43210",
  "987 \n\n  654 \n\n  3210",
  "987, then 654 and then 3210",
  "98765 phir 43210",
  "98000 12345",
  "98765 4321O",
  "9o765 43210",
  "(040) 2345 6789",
  "040-23456789",
  "+971 50 123 4567",
  "+1 (415) 555-2671",
  "९८७६५ ४३२१०",
  "౯౮౭౬౫౪౩౨౧౦",
  "9️⃣8️⃣7️⃣6️⃣5️⃣4️⃣3️⃣2️⃣1️⃣0",
  "nine eight seven six five four three two one zero",
  "Nine 8 seven 65 double four 321",
  "nau aath saat chhe paanch char teen do ek shunya",
  "नौ आठ सात छह पांच चार तीन दो एक शून्य",
  "asha.rao@example.com",
  "ASHA+farm@Example.co.in",
  "asha @ gmail . com",
  "asha at gmail dot com",
  "asha at the rate gmail.com",
  "asha(at)yahoo.co.in",
  "asha.r@okhdfcbank",
  "9876543210@ybl",
  "asha @ paytm",
  "upi://pay?pa=asha@ybl&am=500",
  "https://example.com/farm?ref=1",
  "www.example.in",
  "mangofarm.com",
  "mangofarm.in",
  "mangofarm dot com",
  "wa.me/919876543210",
  "maps.app.goo.gl/Ab12",
  "instagram.com/mangofarm",
])("masks %j", (contact) => {
  expect(maskContacts(`Reach me on ${contact} please`)).toBe(`Reach me on ${maskMark} please`);
});

test.each([
  "Can you do ₹40,000 for 25 people?",
  "Our budget is 65000-70000",
  "Budget 60,000 - 70,000, or 1,20,000 for both days",
  "It shows 69999 79999 on weekends",
  "Is it 8000 12000 15000 for the three nights?",
  "Rs. 72450/- 68250/- which one is right?",
  "₹72450 ₹68250",
  "Is the total 72453 or 68257?",
  "It comes to 68670, with 17168 as advance",
  "64575 for both, so 32288 each",
  "It was 8663 then 12000, then 9500",
  "We come on 12-02-2027 and leave on 14-02-2027",
  "06/07/2027 - 08/07/2027",
  "9.10.2027 1030 arrival",
  "09 01 2027 120 people",
  "2027-02-06 2027-02-08",
  "7/12 - 10/12 120 guests",
  "Are 8, 9, 10, 11, 12, 13 March free?",
  "From 9.30 - 10.30, 120 guests",
  "9:30-11:30 120 guests",
  "Is the PIN 501504? We start from 600001.",
  "Chennai 600001, 8000 for the bus",
  "PIN 700 001",
  "20 adults, 6 kids, 2 drivers, 3 cars",
  "Do you have one or two rooms for three, four or five?",
  "Lunch for 30 @ 650 a head",
  "Dinner@8pm and checkin@noon, meet @ the gate",
  "Can we pay at the gate by UPI or net banking?",
  "We arrive tomorrow.in case it rains, is there a hall?",
  "What time is check.in",
  "No smoking indoors.",
  "Ok.me and my wife are coming.net banking is fine",
  "Booking 7KX92MPQ4, car TS 09 AB 1234",
  "क्या १२ फ़रवरी को २५ लोगों के लिए ₹४०,००० चलेगा?",
])("leaves %j alone", (question) => {
  expect(maskContacts(question)).toBe(question);
});

test("keeps the prices and dates that stand beside a number", () => {
  expect(maskContacts("₹40,000 on 12/02/2027, 9876543210 or 9123456780, PIN 501504")).toBe(
    `₹40,000 on 12/02/2027, ${maskMark} or ${maskMark}, PIN 501504`,
  );
});

test("masks both halves of a number, and keeps the words between them", () => {
  expect(maskContacts("First five 98765, and the last five are 43210.")).toBe(
    `First five ${maskMark}, and the last five are ${maskMark}.`,
  );
});
