/** A scope that notes where the language is asked for, unless one was named. Those words stay English. */
export function watchEarlyWords() {
  const places = new Set<string>();
  let depth = 0;
  const scope = {
    current() {
      if (depth === 0)
        places.add(
          new Error()
            .stack!.match(/(core|server|app)\/src\/.+?:\d+/g)!
            .slice(2)
            .join(" < "),
        );
      return "en" as const;
    },
    run<T>(_language: string, work: () => T) {
      depth++;
      const result = work();
      depth--;
      return result;
    },
  };
  return { scope, places };
}
