interface PlacedError {
  path: string;
  message: string;
}

/** Each message in a tree of errors, with the dotted path that leads to it. */
export function errorsIn(tree: unknown, path = ""): PlacedError[] {
  if (typeof tree !== "object" || tree === null) return [];
  if ("message" in tree && typeof tree.message === "string") {
    return [{ path, message: tree.message }];
  }
  return Object.entries(tree).flatMap(([name, branch]) =>
    errorsIn(branch, path ? `${path}.${name}` : name),
  );
}

/** Whether the error is that of the named field, or of a part of it. */
export const belongsTo = ({ path }: PlacedError, name: string): boolean =>
  `${path}.`.startsWith(`${name}.`);
