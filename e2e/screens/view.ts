import type { Page } from "@playwright/test";
import type { ScreenName } from "../../app/src/navigation/params";

export const devices = {
  phone: { width: 360, height: 740 },
  desktop: { width: 1280, height: 800 },
};

export type Device = keyof typeof devices;

/** One state of one screen. */
export interface View {
  path: string;
  /** Who is signed in, if anyone. */
  as?: { token: string };
  /** How the API behaves from the start. By default, it answers. */
  api?: "silent" | "failing" | "unreachable";
  /** Done once the screen has loaded. It must change nothing that another view shows. */
  act?: (page: Page) => Promise<unknown>;
  /** For something that only one layout has. Otherwise `act` happens on the phone. */
  only?: Device;
}

/** Each screen's views, by name. */
export type Entries = Partial<Record<ScreenName | "NotFound", Record<string, View>>>;

/** The states of any screen that loads its content. */
export const loaded = (view: View) =>
  ({
    full: view,
    loading: { ...view, api: "silent" },
    failed: { ...view, api: "failing" },
    offline: { ...view, api: "unreachable" },
  }) satisfies Record<string, View>;

/** An `act` that presses these buttons in turn. Of several with one name, it takes the first. */
export const pressing =
  (...names: (string | RegExp)[]) =>
  async (page: Page) => {
    for (const name of names) await page.getByRole("button", { name, exact: true }).first().click();
  };

/** An `act` that shows what a loaded screen keeps without a connection. */
export async function loseSignal(page: Page) {
  await page.context().setOffline(true);
  await page
    .getByText(/offline/i)
    .filter({ visible: true })
    .first()
    .waitFor();
}
