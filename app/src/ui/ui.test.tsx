import { amount, line, pan } from "@amrai/core/fields";
import { boolean, object } from "@amrai/core/schema";
import { fireEvent, fireEventAsync, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, ScrollView, View } from "react-native";
import { ApiError } from "../api/api-error";
import { Button } from "./button";
import { MonthGrid } from "./calendar/month-grid";
import { forgetDrafts } from "./forms/drafts";
import { Field } from "./forms/field";
import { RupeeField } from "./forms/rupee-field";
import { SubmitButton } from "./forms/submit-button";
import { TextField } from "./forms/text-field";
import { useForm } from "./forms/use-form";
import { Scroller } from "./scroller";
import { Stepper } from "./stepper";
import { palettes, tones } from "./theme";

describe("a form", () => {
  const schema = object({ name: line(1, 80), pan, price: amount(100) });

  function Example({ onSubmit = jest.fn() }) {
    const form = useForm(schema, { defaults: {}, draft: "example", sensitive: ["pan"], onSubmit });
    return (
      <>
        <TextField form={form} name="name" label="Name" />
        <TextField form={form} name="pan" label="PAN" />
        <RupeeField form={form} name="price" label="Price" />
        <SubmitButton form={form} label="Save" />
      </>
    );
  }

  function fill(price = "Rs. 8,000/-") {
    fireEvent.changeText(screen.getByLabelText("Name"), " Asha  Rao ");
    fireEvent.changeText(screen.getByLabelText("PAN"), "abcde 1234 f");
    fireEvent.changeText(screen.getByLabelText("Price"), price);
  }
  const save = () => fireEventAsync.press(screen.getByRole("button", { name: "Save" }));

  beforeEach(forgetDrafts);

  test("sends tidied values, and then forgets its draft", async () => {
    const onSubmit = jest.fn();
    render(<Example onSubmit={onSubmit} />);
    fill();
    await save();
    expect(onSubmit.mock.calls.map(([values]) => values)).toEqual([
      { name: "Asha Rao", pan: "ABCDE1234F", price: 800_000 },
    ]);

    screen.unmount();
    render(<Example />);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
  });

  test.each(["80,00", "1e5", "8kk"])("refuses the unclear amount %s", async (price) => {
    const onSubmit = jest.fn();
    render(<Example onSubmit={onSubmit} />);
    fill(price);
    await save();
    expect(screen.getByText("Enter an amount, like 8,000.")).toBeVisible();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test.each(["name", "aFieldThatIsNotShown"])(
    "shows the server's word on %s once",
    async (name) => {
      const fields = { [name]: "Taken already." };
      const refusal = new ApiError(400, { code: "invalid", message: "Check the form.", fields });
      render(<Example onSubmit={jest.fn().mockRejectedValue(refusal)} />);
      fill();
      await save();
      expect(screen.getAllByText("Taken already.")).toHaveLength(1);
    },
  );

  test("keeps what was typed when it is opened again, but nothing sensitive", () => {
    render(<Example />);
    fill();
    screen.unmount();
    render(<Example />);
    expect(screen.getByLabelText("Price")).toHaveDisplayValue("8,000");
    expect(screen.getByLabelText("PAN")).toHaveDisplayValue("");
  });

  test("says that a restored draft is not saved, and discards it", async () => {
    render(<Example />);
    fill();
    expect(screen.queryByText(/aren't saved yet/)).toBeNull();
    screen.unmount();
    render(<Example />);
    expect(screen.getByText(/aren't saved yet/)).toBeVisible();

    await fireEventAsync.press(screen.getByRole("button", { name: "Discard" }));
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
    expect(screen.getByLabelText("Price")).toHaveDisplayValue("");
    screen.unmount();
    render(<Example />);
    expect(screen.queryByText(/aren't saved yet/)).toBeNull();
  });
});

describe("a form longer than the screen", () => {
  function Long() {
    const form = useForm(object({ note: line(1, 80), accepts: boolean }), {
      defaults: { note: "Jain food" },
      onSubmit: jest.fn(),
    });
    return (
      <Scroller>
        <TextField form={form} name="note" label="Note" multiline />
        <Field form={form} name="accepts">
          {() => null}
        </Field>
        <SubmitButton form={form} label="Pay" />
      </Scroller>
    );
  }

  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
  const resize = (height: number) =>
    fireEvent(screen.UNSAFE_getByType(ScrollView), "layout", {
      nativeEvent: { layout: { height } },
    });

  /** Nothing has a place without a device, so every field is given this one. */
  function openWithFieldAt(top: number, height: number) {
    render(<Long />);
    screen.UNSAFE_getByType(ScrollView).props.innerViewRef.current = {};
    jest
      .mocked((View as any).prototype.measureLayout)
      .mockImplementation((_: unknown, measured: any) => measured(0, top, 350, height));
    resize(600);
    scrollTo.mockClear();
  }

  test("scrolls to its first error, and announces it", async () => {
    openWithFieldAt(1400, 50);
    await fireEventAsync.press(screen.getByRole("button", { name: "Pay" }));
    expect(scrollTo.mock.calls).toEqual([[{ y: 1400 + 50 + 48 - 600 }]]);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "This is required.",
    );
  });

  test("keeps the whole of a long field above the keyboard", () => {
    openWithFieldAt(350, 200);
    fireEvent(screen.getByLabelText("Note"), "focus");
    expect(scrollTo).not.toHaveBeenCalled();

    resize(300);
    expect(scrollTo.mock.calls).toEqual([[{ y: 350 + 200 + 48 - 300 }]]);
    expect(screen.getByLabelText("Note")).toHaveStyle({ maxHeight: 216 });
  });
});

test("a month names its days, marks a range, and ignores a taken day", () => {
  const onPressDay = jest.fn();
  render(
    <MonthGrid
      month="2028-02-14"
      selection={{ from: "2028-02-27", to: "2028-03-02" }}
      describeDay={(date) => ({ caption: "₹8k", disabled: date === "2028-02-11" })}
      onPressDay={onPressDay}
    />,
  );
  expect(screen.getAllByRole("button")).toHaveLength(29);
  expect(screen.getAllByLabelText(/selected$/)).toHaveLength(3);

  fireEvent.press(screen.getByLabelText("Fri 11 Feb 2028, ₹8k"));
  fireEvent.press(screen.getByLabelText("Sat 12 Feb 2028, ₹8k"));
  expect(onPressDay.mock.calls).toEqual([["2028-02-12"]]);
});

test.each(["light", "dark"] as const)("every ink has a contrast of 4.5 in %s", (scheme) => {
  const colors: Record<string, string> = palettes[scheme];
  const pairs = Object.values(tones).flatMap(({ ink, ground }) => [
    ...["background", "surface", "sunken", ground].map((under) => [ink, under]),
    ["text", ground],
    ["muted", ground],
    ["onPrimary", ink],
  ]);
  pairs.push(["primary", "raised"]);
  expect(pairs.filter(([ink, ground]) => contrast(colors[ink!]!, colors[ground!]!) < 4.5)).toEqual(
    [],
  );
});

function contrast(...pair: [string, string]) {
  const lightness = pair.map((hex) => {
    const [red, green, blue] = [1, 3, 5]
      .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue! + 0.05;
  });
  return Math.max(...lightness) / Math.min(...lightness);
}

test("a stepper never shows more than it counts", () => {
  const onChange = jest.fn();
  render(<Stepper label="Guests" value={4} max={20} onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText("Guests"), "45");
  expect(onChange).toHaveBeenCalledWith(20);
  expect(screen.getByLabelText("Guests")).toHaveDisplayValue("20");
});

test("a double tap presses one button twice, but never two buttons", () => {
  const [ask, confirm] = [jest.fn(), jest.fn()];
  render(
    <>
      <Button label="Ask" onPress={ask} />
      <Button label="Confirm" onPress={confirm} />
    </>,
  );
  const tap = (name: string, timestamp: number, pageY = 600) =>
    fireEvent.press(screen.getByRole("button", { name }), {
      nativeEvent: { timestamp, pageX: 180, pageY },
    });
  const counts = () => [ask.mock.calls.length, confirm.mock.calls.length];

  tap("Ask", 1000);
  tap("Ask", 1150);
  tap("Confirm", 1300);
  expect(counts()).toEqual([2, 0]);
  tap("Confirm", 1600);
  tap("Ask", 1700, 500);
  expect(counts()).toEqual([3, 1]);
});

test("a double tap starts a button's work once, even if the work is over between the taps", () => {
  const save = jest.fn();
  render(<Button label="PDF" busy={false} onPress={save} />);
  for (const timestamp of [5000, 5150, 6000]) {
    fireEvent.press(screen.getByRole("button"), { nativeEvent: { timestamp, pageX: 9, pageY: 9 } });
  }
  expect(save).toHaveBeenCalledTimes(2);
});
