const SCENE_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="0 0 300 400">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#4F93D6"/><stop offset="1" stop-color="#DCEBF7"/>
  </linearGradient>
  <rect width="300" height="400" fill="url(#sky)"/>
  <g fill="#FFF" opacity=".65">
    <ellipse cx="52" cy="78" rx="42" ry="9"/><ellipse cx="70" cy="69" rx="24" ry="9"/>
    <ellipse cx="252" cy="186" rx="48" ry="8"/>
  </g>
  <path d="M0 352v-34h34v-16h30v28h38v22zM196 352v-40h44v14h26v-26h34v52z" fill="#9FB0BF"/>
  <path d="M0 400v-50q30-22 62-4t74-2t82 2t82-6v60z" fill="#5C7F4E"/>
  <path d="M0 268q75 22 150 4q75 20 150-6M0 282q75 22 150 4q75 20 150-6" fill="none" stroke="#27272A"/>
  <path d="M144 60h12l4 340h-20z" fill="#7A5C3E"/>
  <path d="M112 92h76M112 128h76" stroke="#71717A" stroke-width="4"/>
  <path d="M112 148q0 30 28 36M188 148q0 30-28 36M153 236v164" fill="none" stroke="#18181B" stroke-width="2"/>
  <g fill="#F4F4F5" stroke="#A1A1AA">
    <rect x="102" y="70" width="20" height="80" rx="5"/>
    <rect x="178" y="70" width="20" height="80" rx="5"/>
    <rect x="138" y="64" width="24" height="86" rx="5"/>
    <rect x="129" y="180" width="42" height="58" rx="4"/>
  </g>
  <path d="M136 187v30m7-30v30m7-30v30m7-30v30m7-30v30" stroke="#C4C4CC" stroke-width="2"/>
  <rect x="139" y="223" width="22" height="9" fill="#FACC15"/>
</svg>`;

/** What the camera shows on a computer without a webcam: three sectors and a radio on a pole. */
export const DRAWN_SCENE_URI = `data:image/svg+xml,${encodeURIComponent(SCENE_SVG.trim())}`;
