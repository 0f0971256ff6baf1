import { themes } from '@/constants/theme';
import type { ColorScheme } from '@/models/map';

export const ARTWORK_SIZE_PX = 1024;

const CENTER = ARTWORK_SIZE_PX / 2;
const PAPER = '#FFF8E9';
const INK = '#3A2108';
/** Where the pin's tip meets the ground, at the centre of the radar rings. */
const TIP = { x: CENTER, y: 790 };
const TILT = `rotate(-5 ${TIP.x} ${TIP.y}) translate(14 0)`;

/** A photographic print whose lower margin tapers into the tip of a map pin. */
const PRINT_PATH =
  'M312 176H744a48 48 0 0 1 48 48V622a48 48 0 0 1-48 48H610q-18 0-29 14L513 778q-15 20-30 0L425 686q-10-16-29-16H312a48 48 0 0 1-48-48V224a48 48 0 0 1 48-48Z';
const PHOTO_RECT = 'x="304" y="216" width="448" height="394" rx="16"';
const SUN_CIRCLE = 'cx="644" cy="338" r="56"';
/** Gabled houses and a clock tower. The inner subpaths cut out the clock, windows and gate. */
const SKYLINE_PATH = [
  'M304 610V492l52-52 52 52v18h18V372h-12l66-104 66 104h-12V530h22V486l54-56 54 56v24h26l32-34h30V610Z',
  'M480 392a23 23 0 1 0 .01 0Z',
  'M456 610V556a24 24 0 0 1 48 0v54Z',
  'M342 508h28v40h-28Z',
  'M596 498h28v40h-28Z',
  'M700 532h26v34h-26Z',
].join('');

function drawRings(color: string, opacities: number[]): string {
  return opacities
    .map((opacity, index) => {
      const radius = 132 + index * 122;
      return `<ellipse cx="${TIP.x}" cy="${TIP.y}" rx="${radius}" ry="${radius * 0.3}" fill="none" stroke="${color}" stroke-width="${16 - index * 2}" opacity="${opacity}"/>`;
    })
    .join('');
}

function drawPrint(paperColor: string): string {
  return `
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#D9821F"/><stop offset="0.8" stop-color="#FBD48B"/>
    </linearGradient>
    <clipPath id="photo"><rect ${PHOTO_RECT}/></clipPath>
    <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%"><feGaussianBlur stdDeviation="20"/></filter>
    <ellipse cx="${TIP.x}" cy="${TIP.y}" rx="46" ry="14" fill="${INK}" opacity="0.4"/>
    <g transform="${TILT}">
      <path d="${PRINT_PATH}" transform="translate(0 18)" fill="#5C2E00" opacity="0.35" filter="url(#shadow)"/>
      <path d="${PRINT_PATH}" fill="${paperColor}"/>
      <g clip-path="url(#photo)">
        <rect ${PHOTO_RECT} fill="url(#sky)"/>
        <circle ${SUN_CIRCLE} fill="${PAPER}"/>
        <path d="${SKYLINE_PATH}" fill="${INK}" fill-rule="evenodd"/>
      </g>
    </g>`;
}

export function drawBackground(): string {
  return `
    <linearGradient id="amber" x2="0.25" y2="1">
      <stop stop-color="#FFC554"/><stop offset="0.45" stop-color="${themes.light.colors.accent}"/><stop offset="1" stop-color="#DD7A0E"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#amber)"/>`;
}

/** The pin on its radar rings, for the amber background. */
export function drawMark(): string {
  return drawRings(PAPER, [0.9, 0.5, 0.22]) + drawPrint(PAPER);
}

/** The pin with amber rings, for a dark background. */
export function drawDarkMark(): string {
  return drawRings(themes.dark.colors.accent, [1, 0.6, 0.3]) + drawPrint(PAPER);
}

/** A silhouette, of which Android uses only the alpha channel. */
export function drawMonochromeMark(): string {
  return `
    <clipPath id="photo"><rect ${PHOTO_RECT}/></clipPath>
    <mask id="silhouette">
      ${drawRings('#FFF', [1, 1])}
      <g transform="${TILT}" fill="#FFF">
        <path d="${PRINT_PATH}" stroke="#000" stroke-width="44" paint-order="stroke"/>
        <rect ${PHOTO_RECT} fill="#000"/>
        <circle ${SUN_CIRCLE}/>
        <path d="${SKYLINE_PATH}" fill-rule="evenodd" stroke="#FFF" stroke-width="3"/>
      </g>
    </mask>
    <rect width="100%" height="100%" mask="url(#silhouette)"/>`;
}

/** Android clips a splash image to a circle, so the light one is the icon on an amber disc. */
export function drawSplash(colorScheme: ColorScheme): string {
  if (colorScheme === 'dark') return scaleAboutCenter(drawDarkMark(), 0.86);
  return `
    <clipPath id="disc"><circle cx="${CENTER}" cy="${CENTER}" r="${CENTER - 8}"/></clipPath>
    <g clip-path="url(#disc)">${drawBackground()}${scaleAboutCenter(drawMark(), 0.86)}</g>`;
}

export function scaleAboutCenter(content: string, scale: number): string {
  const offset = CENTER * (1 - scale);
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${content}</g>`;
}
