import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";
import { ownCalendar } from "./own-calendar";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

test.each(["16.4", "17.0"])(
  "a stay opens in the calendar's form on version %s",
  async (version) => {
    jest.clearAllMocks();
    jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    const [startsAt, endsAt] = ["2027-02-11T06:30:00.000Z", "2027-02-14T04:30:00.000Z"];
    const place = { propertyName: "Mango Grove", address: "Moinabad", directions: "Past the lake" };
    await ownCalendar.add({ id: "trip", startsAt, endsAt, ...place });

    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      title: "Stay at Mango Grove",
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      location: "Moinabad",
      notes: "Past the lake",
    });
    const mustAsk = Platform.OS === "ios" && version === "16.4";
    expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(mustAsk ? 1 : 0);
  },
);
