import { tParts } from "@amrai/core/translate";
import type { PartValues, Written } from "@amrai/core/translate";
import { createElement, Fragment } from "react";
import type { ReactElement } from "react";

/** One whole sentence with a link or a bold part inside it. It goes in a `Text`. */
export const rich = <const English extends string>(
  english: Written<English>,
  values: PartValues<English, ReactElement>,
): ReactElement =>
  // Not translated: the message is its caller's.
  createElement(Fragment, null, ...tParts<English, ReactElement>(english, values));
