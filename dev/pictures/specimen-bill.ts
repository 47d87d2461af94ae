import sharp from "sharp";

/** A sheet that stands in for an electricity bill, and looks like no real one. */
export function drawSpecimenBill(name: string, address: string): Promise<Buffer> {
  const sheet = `<svg xmlns="http://www.w3.org/2000/svg" width="860" height="540" font-family="sans-serif">
    <rect width="860" height="540" fill="#fffdf6"/>
    <rect width="860" height="110" fill="#775000"/>
    <text x="48" y="72" font-size="42" fill="#fff">SPECIMEN, NOT A REAL BILL</text>
    <text x="48" y="200" font-size="40" fill="#1e2921">${name}</text>
    <text x="48" y="256" font-size="30" fill="#1e2921">${address}</text>
    <path d="M48 340h760M48 400h520M48 460h640" stroke="#cfc7b4" stroke-width="22"/>
  </svg>`;
  return sharp(Buffer.from(sheet)).jpeg().toBuffer();
}
