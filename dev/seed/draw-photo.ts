import sharp from 'sharp';
import type { PhotoCategory } from '@/domain/records/photo';

function drawPole(x: number): string {
  return `
    <path d="M0 700 180 560 330 650 560 520 800 670 1000 580 1200 690V900H0Z" fill="#7d8fa8"/>
    <rect y="760" width="1200" height="140" fill="#77805c"/>
    <path d="M0 300Q${x / 2} 360 ${x} 250Q${x + 250} 370 1200 320" fill="none" stroke="#222" stroke-width="4"/>
    <g transform="translate(${x})">
      <rect x="-16" y="110" width="32" height="720" fill="#5b4634"/>
      <rect x="-130" y="170" width="260" height="18" fill="#4a3929"/>
      <rect x="16" y="330" width="64" height="150" rx="10" fill="#e8eaee"/>
    </g>`;
}

function drawMount(x: number): string {
  return `
    <g transform="translate(${x - 130})">
      <rect x="-80" width="160" height="900" fill="#5b4634"/>
      <path d="M-88 250H150M-88 560H150" stroke="#a5abb5" stroke-width="34"/>
      <path d="M240 680Q240 830 60 900M310 680Q310 860 110 900" fill="none" stroke="#1d1d20" stroke-width="14"/>
      <rect x="140" y="140" width="270" height="550" rx="34" fill="#eef0f3"/>
      <path d="M195 200V530M250 200V530M305 200V530M360 200V530" stroke="#c9cdd4" stroke-width="14"/>
      <rect x="215" y="580" width="120" height="56" fill="#facc15"/>
    </g>`;
}

function drawGateway(x: number): string {
  return `
    <rect width="1200" height="900" fill="#cfc6b8"/>
    <g transform="translate(${x})">
      <path d="M-60 620V900" stroke="#2563eb" stroke-width="16"/>
      <path d="M50 620Q50 800 160 900" fill="none" stroke="#1d1d20" stroke-width="14"/>
      <path d="M-170 280V90M170 280V90" stroke="#f8f8f9" stroke-width="30" stroke-linecap="round"/>
      <rect x="-250" y="270" width="500" height="360" rx="48" fill="#fff"/>
      <path d="M-90 550H120" stroke="#22c55e" stroke-width="22" stroke-linecap="round" stroke-dasharray="0 60"/>
    </g>`;
}

function drawMeter(x: number): string {
  return `
    <rect width="1200" height="900" fill="#a4614a"/>
    <path d="M600 0V900" stroke="#c9a898" stroke-width="1200" stroke-dasharray="8 82"/>
    <g transform="translate(${x})">
      <path d="M-70 0V900M80 700V900" stroke="#8b929c" stroke-width="44"/>
      <rect x="-200" y="170" width="400" height="560" rx="20" fill="#c3c8cf"/>
      <circle cy="380" r="125" fill="#f4f7fa" stroke="#7b828c" stroke-width="20"/>
      <rect x="-70" y="345" width="140" height="50" fill="#37474f"/>
      <path d="M0 570 55 665H-55Z" fill="#facc15"/>
    </g>`;
}

const SCENES: Partial<Record<PhotoCategory, (x: number) => string>> = {
  mount: drawMount,
  equipment: drawGateway,
  power: drawMeter,
};

/** A drawn JPEG that suits `category`. Each `variant` looks a little different. */
export function drawPhoto(category: PhotoCategory, variant: number): Promise<Buffer> {
  const drawScene = SCENES[category] ?? drawPole;
  const skyHue = 195 + ((variant * 7) % 25);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="hsl(${skyHue},70%,52%)"/><stop offset="1" stop-color="hsl(${skyHue},60%,88%)"/>
    </linearGradient>
    <rect width="1200" height="900" fill="url(#sky)"/>
    ${drawScene(480 + ((variant * 137) % 240))}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 80 }).toBuffer();
}
