import sharp from "sharp";
import { thumbHashToAverageRGBA } from "thumbhash";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { useMarketplace } from "../../../../test/support/marketplace";
import { readDocument, storeDocument } from "./documents";
import { readPhoto } from "./photo-cache";
import { presentPhoto } from "./present-photo";
import { removeDocument, removePhotos } from "./remove-files";
import { storePhoto } from "./store-photo";

const market = useMarketplace();

const plain = (width: number, height: number, background = "#2060c0") =>
  sharp({ create: { width, height, channels: 4, background } });
const noisy = () =>
  sharp({
    create: {
      width: 300,
      height: 200,
      channels: 3,
      noise: { type: "gaussian", mean: 128, sigma: 40 },
    },
  });
const half = (file: Buffer) => file.subarray(0, file.length / 2);

const store = async (file: Buffer) => presentPhoto(await storePhoto(market.deps, file));
const download = async (path: string) =>
  Buffer.from(await (await fetch(market.url + path)).arrayBuffer());

describe("a photo", () => {
  it("is served in three sizes, to be cached, with a placeholder of its colour", async () => {
    const photo = await store(await plain(2400, 1600).jpeg().toBuffer());
    const widthAt = async (path: string) => (await sharp(await download(path)).metadata()).width;
    expect(await Promise.all([photo.url, photo.cardUrl, photo.thumbUrl].map(widthAt))).toEqual([
      1920, 800, 320,
    ]);

    const { headers } = await fetch(market.url + photo.cardUrl);
    expect(headers.get("content-type")).toBe("image/jpeg");
    expect(headers.get("cache-control")).toContain("immutable");
    const { r, b } = thumbHashToAverageRGBA(Buffer.from(photo.placeholder, "base64"));
    expect([r, b]).toEqual([expect.closeTo(0.13, 1), expect.closeTo(0.75, 1)]);
  });

  it("taken sideways comes out upright, with no location", async () => {
    const redLeftHalf = { input: await plain(60, 60, "red").png().toBuffer(), left: 0, top: 0 };
    const sideways = await plain(120, 60)
      .composite([redLeftHalf])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "17/1 19/1 35/1" } })
      .jpeg()
      .toBuffer();
    expect(await sharp(sideways).metadata()).toMatchObject({
      orientation: 6,
      exif: expect.any(Buffer),
    });

    const stored = sharp(await download((await store(sideways)).url));
    const { width, height, exif, xmp, orientation } = await stored.metadata();
    expect({ width, height, exif, xmp, orientation }).toEqual({ width: 60, height: 120 });
    const topRight = await stored
      .extract({ left: 59, top: 0, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(topRight[0]).toBeGreaterThan(240);
  });

  it.each([
    ["transparent", plain(40, 30, "#00000000").png()],
    ["16-bit", plain(40, 30, "white").toColourspace("rgb16").png()],
    ["grey", plain(40, 30, "white").toColourspace("b-w").jpeg()],
    ["made for print", plain(40, 30, "white").flatten().toColourspace("cmyk").jpeg()],
    ["progressive", plain(40, 30, "white").jpeg({ progressive: true })],
    ["a thin strip", plain(9000, 1, "white").png()],
  ])("that is %s keeps its white", async (_, picture) => {
    const { thumbUrl } = await store(await picture.toBuffer());
    const pixels = await sharp(await download(thumbUrl))
      .raw()
      .toBuffer();
    expect(Math.min(...pixels)).toBeGreaterThan(245);
  });

  it.each([
    ["is empty", async () => Buffer.alloc(0)],
    [
      "is not a JPEG or PNG",
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ["is not a JPEG or PNG", () => plain(40, 30).webp().toBuffer()],
    ["is an HEIC photo", async () => Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic")],
    ["is incomplete", async () => half(await noisy().jpeg().toBuffer())],
    ["is incomplete", async () => half(await noisy().png().toBuffer())],
    ["is incomplete", async () => (await noisy().jpeg().toBuffer()).subarray(0, 20)],
    ["is too big at 9000 × 6000", () => claiming(9000, 6000, false)],
    ["is too big at 6000 × 5000", () => claiming(6000, 5000, true)],
  ])("that %s is refused in those words", async (cause, make) => {
    await expect(store(await make())).rejects.toMatchObject({
      status: 400,
      fields: { file: expect.stringContaining(cause) },
    });
  });

  it("is read from storage once, however often it is asked for, unless the read fails", async () => {
    const { cardUrl } = await store(await plain(40, 30).jpeg().toBuffer());
    const read = vi.spyOn(market.deps.files, "get").mockRejectedValueOnce(new Error("Hung"));
    onTestFinished(() => read.mockRestore());
    expect((await fetch(market.url + cardUrl)).status).toBe(503);

    await Promise.all(Array.from({ length: 30 }, () => download(cardUrl)));
    expect(await sharp(await download(cardUrl)).metadata()).toMatchObject({ width: 40 });
    expect(read).toHaveBeenCalledTimes(2);
  });

  it("leaves the cache once 32 MB of others have been read", async () => {
    const megabyte = Buffer.alloc(2 ** 20);
    const files = { ...market.deps.files, get: vi.fn(async () => megabyte) };
    for (let number = 0; number < 40; number++) await readPhoto(files, `photo ${number}`);
    files.get.mockClear();

    await Promise.all([readPhoto(files, "photo 39"), readPhoto(files, "photo 0")]);
    expect(files.get.mock.calls).toEqual([["photo 0"]]);
  });

  it("is removed only if the transaction that forgets it commits", async () => {
    const photo = await store(await plain(40, 30).jpeg().toBuffer());
    const statuses = async () => {
      await market.settle();
      const replies = [photo.url, photo.cardUrl, photo.thumbUrl].map((path) =>
        fetch(market.url + path),
      );
      return (await Promise.all(replies)).map(({ status }) => status);
    };
    const abandoned = await market.db.startTransaction().execute();
    await removePhotos(abandoned, [photo.id]);
    await abandoned.rollback().execute();
    expect(await statuses()).toEqual([200, 200, 200]);

    await removePhotos(market.db, [photo.id]);
    expect(await statuses()).toEqual([404, 404, 404]);
  });
});

it("keeps a document encrypted under a random key", async () => {
  const file = await plain(400, 300).png().toBuffer();
  const key = await storeDocument(market.deps, file);
  expect(await storeDocument(market.deps, file)).not.toBe(key);

  const opened = await readDocument(market.deps, key);
  expect(await sharp(opened).metadata()).toMatchObject({ format: "jpeg", width: 400 });
  expect((await market.deps.files.get(key)).includes(opened.subarray(0, 16))).toBe(false);

  await removeDocument(market.db, key);
  await market.settle();
  await expect(readDocument(market.deps, key)).rejects.toMatchObject({ status: 404 });
});

/** A small JPEG whose header gives another size, which is all that the pixel limit reads. */
async function claiming(width: number, height: number, progressive: boolean) {
  const file = await plain(16, 16).jpeg({ progressive }).toBuffer();
  const frame = file.indexOf(progressive ? "ffc2" : "ffc0", "hex");
  file.writeUInt16BE(height, frame + 5);
  file.writeUInt16BE(width, frame + 7);
  return file;
}
