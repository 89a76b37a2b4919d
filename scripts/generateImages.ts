/** Renders the icons and the splash image in assets/images from the mascot. */
import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { gradients } from '@/constants/colors';
import { buildMascotSvg } from '@/lib/mascot/artwork';
import { ACCESSORIES, EYES, HEAD, MOUTHS } from '@/lib/mascot/parts';

const FACE = HEAD + EYES.smiling + MOUTHS.smile + ACCESSORIES.fruit;

const BACKGROUND = `
  <linearGradient id="welcome" x2="1" y2="1">
    <stop stop-color="${gradients.welcome[0]}"/><stop offset="1" stop-color="${gradients.welcome[1]}"/>
  </linearGradient>
  <rect x="-50" y="-50" width="300" height="300" fill="url(#welcome)"/>`;

// Android tints these icons by their alpha, so the dark features are cut out of a white shape.
const SILHOUETTE = `
  <mask id="face">${FACE.replace(/#[0-9A-F]{6}/g, (color) => (color === '#3B2417' ? '#000' : '#fff'))}</mask>
  <rect width="200" height="200" fill="#fff" mask="url(#face)"/>`;

const IMAGES = [
  {
    name: 'icon',
    size: 1024,
    viewBox: '12 -10 176 176',
    content: BACKGROUND + buildMascotSvg('happy'),
  },
  { name: 'adaptive-icon', size: 1024, viewBox: '-30 -52 260 260', content: FACE },
  { name: 'monochrome-icon', size: 1024, viewBox: '-30 -52 260 260', content: SILHOUETTE },
  { name: 'notification-icon', size: 96, viewBox: '25 0 150 150', content: SILHOUETTE },
  { name: 'splash', size: 720, viewBox: '-10 -10 220 220', content: buildMascotSvg('greeting') },
];

for (const { name, size, viewBox, content } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${content}</svg>`;
  writeFileSync(`assets/images/${name}.png`, new Resvg(svg).render().asPng());
}
