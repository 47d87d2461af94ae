import type { ComponentType } from "react";

/** A feature's screens, by name, from the params that each takes. A screen gets them as props. */
export type Screens<ParamsByName extends Record<string, object>> = {
  [Name in keyof ParamsByName]: ScreenDeclaration<ParamsByName[Name]>;
};

export interface ScreenDeclaration<Params extends object = object> {
  /** Its address. Params that it does not name travel in the query string. */
  path: string;
  /** For the browser's tab. */
  title: string;
  /** Without an account, sign-in takes the screen's place until there is one. */
  access: "anyone" | "account" | "reviewer";
  /** An address holds only text, so a param of another type says how it is read back. */
  parse?: { [Name in keyof Params]?: (text: string) => Params[Name] };
  load: () => Promise<ComponentType<Params>>;
}
