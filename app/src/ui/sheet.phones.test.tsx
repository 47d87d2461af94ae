import { fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler, useState } from "react";
import type { ReactNode } from "react";
import { AccessibilityInfo, Animated, Modal, Text } from "react-native";
import { ErrorBoundary } from "./error-boundary";
import { Input } from "./forms/input";
import { ModalHost } from "./modal";
import { Sheet } from "./sheet";

const sheet = (title: string, children?: ReactNode) => (
  <Sheet key={title} open title={title} onClose={jest.fn()}>
    {children}
  </Sheet>
);
const titles = (includeHiddenElements = true) =>
  screen.queryAllByRole("heading", { includeHiddenElements }).map(({ props }) => props.children);

test("sheets that close together, or swap in one render, leave nothing over the screen", () => {
  const page = (sheets?: ReactNode) => (
    <>
      <Text>The screen</Text>
      {sheets}
    </>
  );
  render(page(sheet("Edit", sheet("Remove?"))), { wrapper: ModalHost });
  expect(titles()).toEqual(["Edit", "Remove?"]);
  expect(titles(false)).toEqual(["Remove?"]);
  expect(screen.queryByText("The screen")).toBeNull();
  // UIKit takes one change of a native modal at a time, so none may be involved.
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);

  screen.rerender(page(sheet("Delete?")));
  expect(titles()).toEqual(["Delete?"]);

  screen.rerender(page());
  expect(titles()).toEqual([]);
  expect(screen.getByText("The screen")).toBeOnTheScreen();
});

test("a text box in a sheet is never drawn with its text from before a keystroke", () => {
  function Search() {
    const [text, setText] = useState("Pun");
    return sheet("Where to?", <Input label="Place" value={text} onChangeText={setText} />);
  }
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <ModalHost>
        <Search />
      </ModalHost>
    </Profiler>,
  );
  const box = screen.getByLabelText("Place");
  const drawn = new Set();
  onRender.mockImplementation(() => drawn.add(box.props.value));
  fireEvent.changeText(box, "Pune");
  expect([...drawn]).toEqual(["Pune"]);
});

test("a sheet rises into place, unless the phone asks for less motion", () => {
  const rise = jest.spyOn(Animated, "timing");
  render(sheet("Edit"), { wrapper: ModalHost });
  expect(rise).toHaveBeenCalledTimes(1);

  const listeners = Object.fromEntries(jest.mocked(AccessibilityInfo.addEventListener).mock.calls);
  listeners.reduceMotionChanged(true);
  screen.rerender(sheet("Delete?"));
  expect(rise).toHaveBeenCalledTimes(1);
  const [panel] = screen.UNSAFE_root.findAll(({ props }) => props.style?.transform);
  expect(panel!.props.style.transform).toEqual([{ translateY: 0 }]);
});

test("a fault in a sheet is its screen's, and takes the sheet away", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  function Faulty(): never {
    throw new Error("A fault");
  }
  render(
    <ErrorBoundary onError={jest.fn()} fallback={() => <Text>The screen failed</Text>}>
      {sheet("Edit", <Faulty />)}
    </ErrorBoundary>,
    { wrapper: ModalHost },
  );
  expect(screen.getByText("The screen failed")).toBeOnTheScreen();
});
