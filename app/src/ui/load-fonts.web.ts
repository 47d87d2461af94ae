import devanagari400 from "@fontsource/poppins/files/poppins-devanagari-400-normal.woff2";
import devanagari500 from "@fontsource/poppins/files/poppins-devanagari-500-normal.woff2";
import devanagari600 from "@fontsource/poppins/files/poppins-devanagari-600-normal.woff2";
import latin400 from "@fontsource/poppins/files/poppins-latin-400-normal.woff2";
import latin500 from "@fontsource/poppins/files/poppins-latin-500-normal.woff2";
import latin600 from "@fontsource/poppins/files/poppins-latin-600-normal.woff2";
import extended400 from "@fontsource/poppins/files/poppins-latin-ext-400-normal.woff2";
import extended500 from "@fontsource/poppins/files/poppins-latin-ext-500-normal.woff2";
import extended600 from "@fontsource/poppins/files/poppins-latin-ext-600-normal.woff2";
import ranges from "@fontsource/poppins/unicode.json";

// Two parts hold the rupee sign. A browser takes it from the later, which is much the smaller.
const parts = ["devanagari", "latin-ext", "latin"] as const;

const faces = {
  Poppins_400Regular: { devanagari: devanagari400, "latin-ext": extended400, latin: latin400 },
  Poppins_500Medium: { devanagari: devanagari500, "latin-ext": extended500, latin: latin500 },
  Poppins_600SemiBold: { devanagari: devanagari600, "latin-ext": extended600, latin: latin600 },
};

/** Nothing waits: a browser fetches each part of a face when text needs it, and swaps it in. */
export function loadFonts(): Promise<void> {
  for (const [family, files] of Object.entries(faces)) {
    for (const part of parts) {
      const options = { display: "swap", unicodeRange: ranges[part] } as const;
      document.fonts.add(new FontFace(family, `url("${files[part]}")`, options));
    }
  }
  return Promise.resolve();
}
