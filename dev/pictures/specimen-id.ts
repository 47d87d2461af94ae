import sharp from "sharp";

/** A card that stands in for an ID, and looks like no real one. */
export function drawSpecimenId(name: string): Promise<Buffer> {
  const card = `<svg xmlns="http://www.w3.org/2000/svg" width="860" height="540" font-family="sans-serif">
    <rect width="860" height="540" fill="#f4efe2"/>
    <rect width="860" height="110" fill="#27508f"/>
    <text x="48" y="72" font-size="42" fill="#fff">SPECIMEN, NOT A REAL ID</text>
    <rect x="48" y="160" width="230" height="300" rx="12" fill="#cfd8e3"/>
    <circle cx="163" cy="280" r="58" fill="#7f93ad"/>
    <path d="M68 460c0-140 190-140 190 0z" fill="#7f93ad"/>
    <text x="320" y="215" font-size="44" fill="#1e2921">${name}</text>
    <path d="M320 280h420M320 340h300M320 400h360" stroke="#cfc7b4" stroke-width="22"/>
  </svg>`;
  return sharp(Buffer.from(card)).jpeg().toBuffer();
}
