/** An exported build serves several dev servers, so a browser test names its own console. */
const consoleUrl = () =>
  process.env.EXPO_PUBLIC_CONSOLE_URL ?? sessionStorage.getItem("consoleUrl") ?? "";

export async function askConsole<Reply>(path: string, body: object): Promise<Reply> {
  const reply = await fetch(consoleUrl() + path, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
  });
  if (!reply.ok) throw new Error(`The dev console answered ${reply.status}.`);
  return (await reply.json()) as Reply;
}
