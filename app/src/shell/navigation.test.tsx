import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "../../test/render-screen";
import { screenNames, screens } from "../navigation/screens";

test("a tab that needs an account invites a visitor to sign in", async () => {
  await renderScreen("/trips", { user: null });
  await screen.findByText("All your trips in one place");

  fireEvent.press(screen.getByRole("tab", { name: "Wishlist" }));
  expect(await screen.findByText("Keep the ones you love")).toBeVisible();
});

test.each(["/no/such/page", "/staff"])("%s leads a guest nowhere, with a way out", async (path) => {
  await renderScreen(path);
  expect(await screen.findByRole("button", { name: "Explore farmhouses" })).toBeVisible();
});

test.each(screenNames)("%s opens from its address", async (name) => {
  const path = screens[name].path
    .replace(":step", "basics")
    .replace(/:\w+/, "00000000-0000-4000-8000-000000000001");
  await screens[name].load();
  await renderScreen(`/${path}`, { user: { roles: ["guest", "owner", "reviewer"] } });
  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(screen.getAllByRole("heading")).not.toEqual([]);
  expect(screen.queryByText(/ran into a problem|This path leads nowhere/)).toBeNull();
});
