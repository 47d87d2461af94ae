import { photoLimits } from "@amrai/core/contract/media";
import { t } from "@amrai/core/translate";
import pLimit from "p-limit";
import sharp from "sharp";
import type { Sharp } from "sharp";
import { invalid } from "../../platform/errors";

// No upload is read twice, so sharp's cache would only hold on to them.
sharp.cache(false);

/** Decoding takes a core and much memory, so one upload is decoded while another is stored. */
const decoders = pLimit(1);

/** A progressive or interlaced file can't be shrunk as it is read: all of it must fit in memory. */
const maxProgressiveMegapixels = 25;

const signatures = ["ffd8ff", "89504e470d0a1a0a"];

/** Starts a fresh pipeline on the decoded pixels. Cloning one would copy them all. */
export type Picture = () => Sharp;

/** A JPEG or PNG as bare upright pixels, at most `longestSide` across. None of its metadata survives. */
export async function readPicture(file: Buffer, longestSide: number): Promise<Picture> {
  refuseOtherKinds(file);
  const { width, height, isProgressive } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsDamaged);
  const most = isProgressive ? maxProgressiveMegapixels : photoLimits.maxMegapixels;
  if (width * height > most * 1e6) {
    throw invalid(
      "file",
      t(
        "This photo is too big at {width} × {height} pixels. Save it at {most} megapixels or less.",
        { width, height, most },
      ),
    );
  }

  const { data, info } = await decoders(() =>
    // Some phones write JPEGs that draw harmless warnings, which sharp would refuse by default.
    sharp(file, { autoOrient: true, failOn: "error" })
      .resize(longestSide, longestSide, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .raw()
      .toBuffer({ resolveWithObject: true }),
  ).catch(refuseAsDamaged);
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return () => sharp(data, { raw });
}

function refuseOtherKinds(file: Buffer) {
  const start = file.toString("hex", 0, 8);
  if (signatures.some((signature) => start.startsWith(signature))) return;
  if (file.length === 0) throw invalid("file", t("This file is empty. Choose another photo."));
  if (/^ftyp(hei|hev|mif1)/.test(file.toString("latin1", 4, 12))) {
    throw invalid("file", t("This is an HEIC photo. Save it as a JPEG or PNG, and add it again."));
  }
  throw invalid("file", t("This file is not a JPEG or PNG photo. Choose another."));
}

function refuseAsDamaged(): never {
  throw invalid("file", t("This photo is incomplete or damaged. Choose another copy of it."));
}
