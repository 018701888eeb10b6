import type { TextureName } from '../../src/theme/types';

export interface Artwork {
  size: number;
  body: string;
}

/** Seamless noise in one colour. `alpha` is the last row of the colour matrix, which shapes it. */
function noise(id: string, frequency: string, color: string, alpha: string): string {
  const channels = color.split(' ').map((level) => `0 0 0 0 ${level}`);
  return `
    <filter id="${id}" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="2" stitchTiles="stitch"/>
      <feColorMatrix values="${channels.join(' ')} ${alpha}"/>
      <feComponentTransfer><feFuncA type="discrete" tableValues="0 .15 .3 .45 .6 .8"/></feComponentTransfer>
    </filter>
    <rect width="100%" height="100%" filter="url(#${id})"/>`;
}

/** Loose fibres, placed by the golden ratio so that they never line up and never change. */
function fibres(size: number): string {
  return Array.from({ length: 46 }, (_, index) => {
    const x = 12 + ((index * 0.618) % 1) * (size - 24);
    const y = 12 + ((index * index * 0.137) % 1) * (size - 24);
    const color = index % 3 ? '#fff8e6' : '#6b4a1c';
    return `<path d="M0 0q3 -2 ${5 + (index % 6)} 0" transform="translate(${x} ${y}) rotate(${index * 67})"
      fill="none" stroke="${color}" stroke-width=".6" stroke-linecap="round" opacity="${index % 3 ? 1 : 0.6}"/>`;
  }).join('');
}

function staggeredDots(size: number, radius: number, color: string): Artwork {
  const dot = (at: number): string => `<circle cx="${at}" cy="${at}" r="${radius}" fill="${color}"/>`;
  return { size, body: dot(size / 4) + dot((size * 3) / 4) };
}

export const TEXTURES: Record<TextureName, Artwork> = {
  dots: { size: 20, body: '<circle cx="10" cy="10" r="1.1" fill="#3a3f52"/>' },
  grain: { size: 96, body: noise('grain', '0.9', '1 .93 .8', '2.6 0 0 0 -0.9') },
  polka: staggeredDots(44, 2.6, '#fff'),
  kraft: {
    size: 160,
    body:
      noise('dark', '0.05 0.7', '.52 .38 .17', '1.5 0 0 0 -0.62') +
      noise('pale', '0.6', '1 .97 .88', '0 2.2 0 0 -0.85') +
      fibres(160),
  },
  velvet: {
    size: 36,
    body: `<path d="M18 0C18 9 36 9 36 18S18 27 18 36C18 27 0 27 0 18S18 9 18 0z" fill="none" stroke="#10000a"/>
      <path d="M18 14l2.5 4-2.5 4-2.5-4z" fill="#10000a"/>`,
  },
  halftone: staggeredDots(10, 1.25, '#ff8a3c'),
  grid: {
    size: 80,
    body: `<path d="M0 .5h80M.5 0v80" stroke="#cfe4ff"/>
      <path d="${[16, 32, 48, 64].map((at) => `M0 ${at + 0.5}h80M${at + 0.5} 0v80`).join('')}" stroke="#cfe4ff" opacity=".45"/>`,
  },
};
