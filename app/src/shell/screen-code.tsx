import type { ComponentType } from "react";
import { ExploreScreen } from "../guest/explore/explore-screen";
import type { ScreenName } from "../navigation/params";
import { FilterSheet, ResultMap, SearchSheet, laterScreens, readSearch } from "./later";

const noParams = {};

export function ScreenCode({ name, params = noParams }: { name: ScreenName; params?: object }) {
  if (name === "Explore") return <ExploreScreen params={params} parts={exploreParts()} />;
  const Screen = laterScreens[name]() as ComponentType<object>;
  return <Screen {...params} />;
}

function exploreParts() {
  const searchReader = { useCode: () => ({ code: readSearch }) };
  return { FilterSheet, ResultMap, SearchSheet, searchReader };
}
