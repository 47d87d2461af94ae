export const unbuilt = async (): Promise<() => React.ReactNode> =>
  (await import("./not-found-screen")).NotFoundScreen;
