import { addDays } from "@amrai/core/dates";
import fc from "fast-check";

const noSuchId = "00000000-0000-0000-0000-000000000000";

const texts = [
  ...["", " ", "\0", "a\0b", "\ud800", "Asha\udfff", "\u202eahsA", "\u200b", "one\r\ntwo"],
  ...["आशा", "🙏".repeat(40), "İ".repeat(60), "a".repeat(101), "a".repeat(9000), "\u0301"],
  ...["O'Brien", '"', "\\", "%", "_", "%00", "%ED%A0%80", "(", "{a,b}", "$1", "$&", "{{#label}}"],
  ...["null", "undefined", "constructor", "__proto__", "toString", "0", "-1", "9".repeat(15)],
];

const numbers = [0, -1, 0.5, 1e-7, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308];
const almostNumbers = ["1e3", "0x10", "NaN", "Infinity", "१२", "8,000", " 7 "];
const otherTypes = [undefined, null, true, [], [null], [[]], {}, { length: 1e9 }, { toString: 1 }];

const dates = [
  ...["2027-02-30", "2027-02-29", "2027-13-01", "2027-2-3", "12/02/2027", "2027-02-12T00:00Z"],
  ...["0000-01-01", "1969-12-31", "2000-01-01", "2099-12-31", "9999-12-31", "infinity"],
];

const cursors = [
  ...["0", "9".repeat(13), "9".repeat(20), "-1"].map((at) => `${at}_${noSuchId}`),
  ...["1_1", "1_pay_x", `1_${"-".repeat(36)}`, "_", "1e9", "NaN", btoa('{"at":null}'), btoa("[]")],
];

/** Values that look right for a field of this name, and so reach further than its type check. */
const byName = (today: string, ids: string[]): [RegExp, unknown[]][] => [
  [
    /^(checkIn|checkOut|from|to|date)$/,
    [
      ...dates,
      ...[-400, -1, 0, 1, 100, 101, 130, 365, 366, 730, 731].map((n) => addDays(today, n)),
    ],
  ],
  [/^id$|Ids?$|[kK]ey$|^q$/, [noSuchId, ...ids, ids[0]!.toUpperCase()]],
  [/^cursor$/, cursors],
  [/Time$|Until$/, ["00:00", "12:00", "23:59", "24:00", "9.5", "25:61"]],
  [/^weekendsIn$/, ["2000-01", "2099-12", "2027-13", today.slice(0, 7), "2028-01"]],
  [/^bounds$/, ["0,0,0,0", "-999,-999,999,999", "90,40,60,5", "1,2,3"]],
  [/[pP]hone$|^q$/, ["+", "+0", "0".repeat(10), "+1 415 555 0100", "9".repeat(400), "९८७६५४३२१०"]],
];

/** For one field: what is wrong with any field, what is nearly right, and its schema's own extremes. */
export function awkwardValue(name: string, schema: any, today: string, ids: string[]) {
  const fitting = [
    ...byName(today, ids).flatMap(([pattern, values]) => (pattern.test(name) ? values : [])),
    ...(schema.anyOf ?? [schema]).flatMap(extremesOf),
  ];
  return fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(undefined, ...fitting) },
    { weight: 3, arbitrary: fc.constantFrom(...texts) },
    { weight: 2, arbitrary: fc.constantFrom<unknown>(...numbers, ...almostNumbers, ...otherTypes) },
    { weight: 1, arbitrary: fc.jsonValue({ stringUnit: "binary" }) },
  );
}

function extremesOf({ type = "", minimum = 0, maximum = 0, maxLength = 1, maxItems = 1, ...rest }) {
  if (rest.enum) return rest.enum;
  if (type.includes("boolean")) return [true, false];
  if (type.includes("array")) return [[], Array(maxItems + 1).fill(noSuchId)];
  if (type.includes("string")) return [1, maxLength / 4, maxLength].map((n) => "x".repeat(n));
  return [minimum - 1, minimum, maximum, maximum + 1];
}
