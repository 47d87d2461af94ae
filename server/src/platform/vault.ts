import { createCipheriv, createDecipheriv, createHash, createHmac, randomBytes } from "node:crypto";
import type { Settings } from "./settings";

export interface Vault {
  /** Encrypts with the newest key. */
  seal: (plain: Uint8Array | string) => Buffer;
  open: (sealed: Buffer) => Buffer;
  /** The same value under the newest key. */
  reseal: (sealed: Buffer) => Buffer;
  /** A keyed hash, to recognise a code or an address without keeping it. */
  fingerprint: (text: string) => string;
}

/** A link's secret. In hex, because chat apps read a dash or an underscore at its end as punctuation. */
export const newToken = () => randomBytes(16).toString("hex");

// A sealed value is the key's id, a nonce, the tag and then the AES-256-GCM text.
const [nonceAt, tagAt, textAt] = [4, 16, 32];

export function createVault(settings: Settings): Vault {
  const keys = settings.ENCRYPTION_KEYS.split(",").map((text) => {
    const secret = Buffer.from(text, "base64");
    return { secret, id: createHash("sha256").update(secret).digest().subarray(0, nonceAt) };
  });
  const keyFor = (id?: Buffer) => {
    const key = keys.find((each) => !id || each.id.equals(id));
    if (!key) throw new Error("A value was encrypted with a key that ENCRYPTION_KEYS lacks.");
    return key;
  };

  const vault: Vault = {
    seal(plain) {
      const { id, secret } = keyFor();
      const nonce = randomBytes(tagAt - nonceAt);
      const cipher = createCipheriv("aes-256-gcm", secret, nonce);
      const text = [cipher.update(plain), cipher.final()];
      return Buffer.concat([id, nonce, cipher.getAuthTag(), ...text]);
    },
    open(sealed) {
      const { secret } = keyFor(sealed.subarray(0, nonceAt));
      const cipher = createDecipheriv("aes-256-gcm", secret, sealed.subarray(nonceAt, tagAt));
      cipher.setAuthTag(sealed.subarray(tagAt, textAt));
      return Buffer.concat([cipher.update(sealed.subarray(textAt)), cipher.final()]);
    },
    reseal: (sealed) => vault.seal(vault.open(sealed)),
    fingerprint: (text) =>
      createHmac("sha256", `fingerprint:${settings.SESSION_SECRET}`)
        .update(text)
        .digest("base64url"),
  };
  return vault;
}
