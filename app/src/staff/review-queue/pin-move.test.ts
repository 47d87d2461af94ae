import { pinMove } from "./pin-move";

const now = { lat: 17.4, lng: 78.3 };
const was = (field: "lat" | "lng" | "pin", before: string) => ({ field, before, after: "" });

// A degree of latitude is 111.2 km, and one of longitude is 106.1 km this far north.
it.each([
  [[was("lat", "17.4004")], "45 m", { lat: 17.4004, lng: 78.3 }],
  [[was("lng", "78.32")], "2.1 km", { lat: 17.4, lng: 78.32 }],
  [[was("lat", "17.3"), was("lng", "78.2")], "15 km", { lat: 17.3, lng: 78.2 }],
])("measures a pin that moved from %j as %s", (fields, distance, from) => {
  expect(pinMove(fields, now)).toEqual({ distance, from });
});

it("does not take a new PIN code for a moved pin", () => {
  expect(pinMove([was("pin", "500075")], now)).toBeUndefined();
});
