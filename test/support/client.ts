import { addressOf } from "@amrai/core/contract/route";
import type { ReplyOf, RequestOf, Route } from "@amrai/core/contract/route";

type Input<R extends Route> = Partial<RequestOf<R>> & {
  file?: Uint8Array;
  rawBody?: Uint8Array | string;
};

export type Client = ReturnType<typeof createClient>;

/** Calls the contract's routes over HTTP. A refusal throws, with its status, code and fields. */
export function createClient(url: string | (() => string), token?: string) {
  function send<R extends Route>(route: R, input: Input<R> = {}) {
    const { headers, body } = encode(route, input);
    return fetch((typeof url === "string" ? url : url()) + addressOf(route, input as object), {
      method: route.method,
      headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
      body,
    });
  }

  async function call<R extends Route>(route: R, input?: Input<R>): Promise<ReplyOf<R>> {
    const response = await send(route, input);
    const text = await response.text();
    if (response.ok) return route.reply ? JSON.parse(text) : ((text || undefined) as ReplyOf<R>);
    const { error } = JSON.parse(text);
    throw Object.assign(new Error(error.message), error, { status: response.status });
  }

  return { token, call, send };
}

function encode(route: Route, { headers, body, file, rawBody }: any) {
  if (route.rawBody) {
    return { headers: { "content-type": route.rawBody.type, ...headers }, body: rawBody };
  }
  if (route.upload) {
    const form = new FormData();
    for (const [name, value] of Object.entries(body ?? {})) {
      if (value !== undefined) form.append(name, String(value));
    }
    if (file) form.append("file", new Blob([file]), "upload");
    return { headers, body: form };
  }
  if (body === undefined) return { headers };
  return {
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify(body),
  };
}
