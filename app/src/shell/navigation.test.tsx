import { fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "../../test/render-screen";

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
