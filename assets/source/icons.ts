import type { Artwork } from './textures';

/** A taped page on which a line of handwriting turns into a sound wave. */
const MARK = `
  <rect x="272" y="232" width="500" height="590" rx="56" fill="#ffbfde" transform="rotate(8 512 512)"/>
  <g transform="rotate(-6 512 512)">
    <rect x="250" y="212" width="510" height="600" rx="56" fill="#fffdf5" stroke="#1f2330" stroke-width="16"/>
    <path d="M400 166h210l-16 23 16 23-16 23 16 23H400l16-23-16-23 16-23z" fill="#f2c14e"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round" stroke-width="34">
      <path d="M326 560c70-20 126-110 100-156-20-34-66-6-56 60 8 54 34 104 84 96 22-4 36-24 46-56" stroke="#2648b8"/>
      <path d="M564 430v130M626 372v240M688 452v86" stroke="#e0402a"/>
      <path d="M330 704h250" stroke="#c9d3ee"/>
    </g>
  </g>`;

function icon(size: number, markScale: number, ground = ''): Artwork {
  const mark = `<g transform="translate(512 512) scale(${markScale}) translate(-512 -504)">${MARK}</g>`;
  return { size, body: `<svg viewBox="0 0 1024 1024">${ground}${mark}</svg>` };
}

const blue = (radius: number): string => `<rect width="1024" height="1024" rx="${radius}" fill="#2648b8"/>`;

export const ICONS: Record<string, Artwork> = {
  icon: icon(1024, 1.05, blue(0)),
  // Android may crop it to a circle of 61% of its width.
  'adaptive-icon': icon(1024, 0.74),
  'splash-icon': icon(512, 1.35),
  favicon: icon(96, 1.2, blue(220)),
};
