import sharp from 'sharp';

/** A drawn JPEG of a pole against the sky. Each `variant` looks a little different. */
export function drawPhoto(variant: number): Promise<Buffer> {
  const poleX = 420 + ((variant * 137) % 400);
  const skyHue = 195 + ((variant * 7) % 25);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="hsl(${skyHue},70%,52%)"/><stop offset="1" stop-color="hsl(${skyHue},60%,88%)"/>
    </linearGradient>
    <rect width="1200" height="900" fill="url(#sky)"/>
    <path d="M0 700 180 560 330 650 560 520 800 670 1000 580 1200 690V900H0Z" fill="#7d8fa8"/>
    <rect y="760" width="1200" height="140" fill="#77805c"/>
    <path d="M0 300Q${poleX / 2} 360 ${poleX} 250Q${poleX + 250} 370 1200 320" fill="none" stroke="#222" stroke-width="4"/>
    <g transform="translate(${poleX})">
      <rect x="-16" y="110" width="32" height="720" fill="#5b4634"/>
      <rect x="-130" y="170" width="260" height="18" fill="#4a3929"/>
      <rect x="22" y="330" width="64" height="150" rx="10" fill="#e8eaee"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 80 }).toBuffer();
}
