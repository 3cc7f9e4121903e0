import sharp from 'sharp';
import { BRAND } from '@/lib/theme/palette';

/** Five bars, one for each zone, that together make a heart. Each is its top and its bottom. */
const BARS = [
  [38, 47],
  [27, 62],
  [38, 76],
  [27, 62],
  [38, 47],
];

function drawing(scale: number, cornerRadius?: number): Buffer {
  const ground =
    cornerRadius === undefined ? '' : `<rect width="100" height="100" rx="${cornerRadius}" fill="${BRAND}"/>`;
  const bars = BARS.map(([top, bottom], index) => `M${22 + 14 * index} ${top}V${bottom}`).join('');
  const mark = `<path d="${bars}" stroke="#fff" stroke-width="11" stroke-linecap="round" transform="translate(50 50) scale(${scale}) translate(-50 -50)"/>`;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">${ground}${mark}</svg>`,
  );
}

const ICONS = [
  { path: 'assets/icon.png', side: 1024, picture: sharp(drawing(0.95, 0)).removeAlpha() },
  { path: 'assets/mark.png', side: 1024, picture: sharp(drawing(0.66)) },
  { path: 'assets/notification.png', side: 96, picture: sharp(drawing(1.3)) },
  { path: 'assets/favicon.png', side: 96, picture: sharp(drawing(1.1, 22)) },
  { path: 'public/touch-icon.png', side: 180, picture: sharp(drawing(0.95, 0)) },
];

for (const { path, side, picture } of ICONS) void picture.resize(side).png({ palette: true }).toFile(path);
