import { getMe, updateMe } from "@amrai/core/contract/accounts";
import { blockNights, unblockNights } from "@amrai/core/contract/calendar";
import { createListing } from "@amrai/core/contract/listings";
import { byId, route } from "@amrai/core/contract/route";
import { object, string } from "@amrai/core/schema";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { answerWith, refusal, reply } from "../../test/stand-in-api";
import { api } from "./client";
import { serverNow } from "./server-clock";
import { signIn, useSession } from "./session";
import { trimForSaving } from "./trim-for-saving";
import { upload } from "./upload";

const user: any = { id: "asha", name: "Asha" };

beforeEach(() => signIn({ token: "first", user }));

test("a 401 signs out", async () => {
  answerWith([refusal(getMe, 401)]);
  await expect(api(getMe)).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState()).toMatchObject({ token: null, user: null });
});

test("a 401 for an old token leaves the session that replaced it", async () => {
  answerWith([refusal(getMe, 401)]);
  const slow = api(getMe);
  signIn({ token: "second", user });
  await expect(slow).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().token).toBe("second");
});

test.each([
  ["unreachable", reply(getMe, () => Promise.reject(new TypeError("Network request failed")))],
  ["overloaded", refusal(getMe, 503)],
  ["behind a proxy's error page", { route: getMe, status: 502, body: "<h1>Bad gateway</h1>" }],
])("an API that is %s signs nobody out", async (_, answer) => {
  answerWith([answer]);
  const error = await api(getMe).catch((thrown) => thrown);
  expect(error.isTemporary).toBe(true);
  expect(error.message).not.toMatch(/Network request|gateway/);
  expect(useSession.getState().token).toBe("first");
});

test("a refusal carries the server's message for each field", async () => {
  const requests = answerWith([refusal(updateMe, 400, { fields: { name: "Too long." } })]);
  await expect(api(updateMe, { body: { name: "Asha" } })).rejects.toMatchObject({
    fields: { name: "Too long." },
  });
  expect(requests).toMatchObject([
    { headers: { authorization: "Bearer first" }, body: { name: "Asha" } },
  ]);
});

test("the time is the server's, whatever the device's clock says", async () => {
  answerWith([reply(getMe, user)], "2040-05-06T10:00:00Z");
  await api(getMe);
  expect(serverNow().toISOString()).toMatch(/^2040-05-06T10/);
});

test("an upload reaches the phone's networking as a file's address, after the fields", async () => {
  const request: any = {
    upload: {},
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send(form: any) {
      Object.assign(request, { parts: form.getParts(), status: 201, responseText: '{"id":"p"}' });
      request.upload.onprogress({ loaded: 1, total: 4 });
      request.onloadend();
    },
  };
  Object.assign(globalThis, {
    FormData: require("react-native/Libraries/Network/FormData").default,
    XMLHttpRequest: jest.fn(() => request),
  });
  const addPicture = route({
    method: "POST",
    path: "/v1/albums/:id",
    summary: "Add a picture",
    access: "account",
    params: byId,
    body: object({ caption: string() }),
    upload: { maxBytes: 100 },
    reply: byId,
  });
  const file = { uri: "file:///cache/pool.jpg", name: "pool.jpg", type: "image/jpeg" };
  const onProgress = jest.fn();

  const input = { params: { id: "1" }, body: { caption: "Pool" }, file, onProgress };
  expect(await upload(addPicture, input)).toEqual({ id: "p" });
  expect(request.open).toHaveBeenCalledWith("POST", "https://amrai.test/v1/albums/1");
  expect(request.parts).toMatchObject([
    { fieldName: "caption", string: "Pool" },
    { fieldName: "file", uri: file.uri, headers: { "content-type": "image/jpeg" } },
  ]);
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test("browsing a thousand farmhouses keeps the saved copy small, and an older trip in it", () => {
  const saved = (path: string, dataUpdatedAt: number) => ({
    queryKey: [path, dataUpdatedAt],
    state: { dataUpdatedAt, data: { text: "x".repeat(10_000) } },
  });
  const browsed = Array.from({ length: 1000 }, (_, index) => saved("/property", index + 1));
  const trimmed = trimForSaving({
    clientState: { queries: [saved("/trip", 0), ...browsed] },
  } as any);

  const keys = trimmed.clientState.queries.map(({ queryKey }) => queryKey);
  expect(keys).toContainEqual(["/trip", 0]);
  expect(keys).toContainEqual(["/property", 1000]);
  expect(JSON.stringify(trimmed).length).toBeLessThan(250_000);
});

test("many routes full of Hindi stay within what Android can read back, each with its newest reply", () => {
  const queries = Array.from({ length: 20 * 50 }, (_, index) => ({
    queryKey: [`/route-${index % 20}`, index],
    state: { dataUpdatedAt: index, data: { text: "आम".repeat(1000) } },
  }));
  const trimmed = trimForSaving({ clientState: { queries } } as any);

  expect(Buffer.byteLength(JSON.stringify(trimmed))).toBeLessThan(2_000_000);
  const keys = trimmed.clientState.queries.map(({ queryKey }) => queryKey);
  for (const { queryKey } of queries.slice(-20)) expect(keys).toContainEqual(queryKey);
});

describe("a write's key", () => {
  const lost = () => Promise.reject(new TypeError("Network request failed"));
  const start = (name: string, send = api) => send(createListing, { body: { name } });

  async function keysOf(answer: any, ...writes: (() => Promise<unknown>)[]) {
    const requests = answerWith(
      [createListing, blockNights, unblockNights].map((each) => reply(each, answer)),
    );
    await Promise.allSettled(writes.map((write) => write()));
    return requests.map(({ headers }) => headers["idempotency-key"]);
  }

  test("is the same for a second tap and after a lost reply, and new once it is answered", async () => {
    const write = () => start("Twin Farm");
    const [key] = await keysOf(lost, write);
    expect(await keysOf({}, write, write)).toEqual([key, key]);
    expect(await keysOf({}, write)).not.toEqual([key]);
  });

  test("goes out once more by itself after a lost reply, and brings the result", async () => {
    const answer = jest.fn().mockImplementationOnce(lost).mockResolvedValue({ id: "grove" });
    const requests = answerWith([reply(createListing, answer)]);
    expect(await start("Jamun Court")).toEqual({ id: "grove" });
    expect(requests).toEqual([requests[0], requests[0]]);
  });

  test("does not go out again as whoever has signed in since", async () => {
    function changeHands() {
      signIn({ token: "second", user: { ...user, id: "ravi" } });
      return lost();
    }
    expect(await keysOf(changeHands, () => start("Imli House"))).toHaveLength(1);
  });

  test("is new when another write to the record came between", async () => {
    const nights = { from: "2027-02-11", to: "2027-02-12" };
    const input: any = { params: { id: "grove" }, body: nights, query: nights };
    const [first] = await keysOf(lost, () => api(blockNights, input));
    await keysOf(lost, () => api(unblockNights, input));
    expect(await keysOf({}, () => api(blockNights, input))).not.toEqual([first]);
  });

  test("outlasts a restart, with nothing of what was sent", async () => {
    const [first] = await keysOf(lost, () => start("Neem Creek"));
    expect(await AsyncStorage.getItem("amrai.retry-keys")).not.toContain("Neem");

    let restarted = api;
    jest.isolateModules(() => {
      jest.doMock("@react-native-async-storage/async-storage", () => AsyncStorage);
      require("./session").signIn({ token: "first", user });
      restarted = require("./client").api;
    });
    expect(await keysOf({}, () => start("Neem Creek", restarted))).toEqual([first]);
  });
});
