import { addressOf } from "@amrai/core/contract/route";
import type { ReplyOf, RequestOf, Route } from "@amrai/core/contract/route";
import { Agent, request } from "undici";

type Input<R extends Route> = Partial<RequestOf<R>> & {
  file?: Uint8Array;
  rawBody?: Uint8Array | string;
};

export type Client = ReturnType<typeof createClient>;

export type Reply = Pick<Response, "status" | "text">;

const connections = new Agent();

/** For a reply's status and text alone, which `fetch` takes several times the work to give. */
export async function fetchText(address: string, init: object): Promise<Reply> {
  const { statusCode, body } = await request(address, { ...init, dispatcher: connections });
  return { status: statusCode, text: () => body.text() };
}

/** Calls the contract's routes over HTTP. A refusal throws, with its status, code and fields. */
export function createClient(url: string | (() => string), token?: string) {
  const sendingBy =
    <Answer>(transport: (address: string, init: object) => Promise<Answer>) =>
    <R extends Route>(route: R, input: Input<R> = {}) => {
      const { headers, body } = encode(route, input);
      const origin = typeof url === "string" ? url : url();
      return transport(origin + addressOf(route, input as object), {
        method: route.method,
        headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
        body,
      });
    };
  const send = sendingBy(fetch);
  const sendForText = <R extends Route>(route: R, input?: Input<R>) =>
    sendingBy<Reply>(route.upload ? fetch : fetchText)(route, input);

  async function call<R extends Route>(route: R, input?: Input<R>): Promise<ReplyOf<R>> {
    const response = await sendForText(route, input);
    const text = await response.text();
    if (response.status < 300) {
      return route.reply ? JSON.parse(text) : ((text || undefined) as ReplyOf<R>);
    }
    const { error } = JSON.parse(text);
    throw Object.assign(new Error(error.message), error, { status: response.status });
  }

  return { token, call, send, sendForText };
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
