import { createPalette, type Palette } from './colors';

export interface ShareBackground {
  name: string;
  palette: Palette;
  hasStars: boolean;
}

const NIGHT = createPalette('dark', 'violet');
const DAWN = createPalette('light', 'violet');

export const SHARE_BACKGROUNDS: readonly [ShareBackground, ...ShareBackground[]] = [
  { name: 'Night', palette: NIGHT, hasStars: true },
  { name: 'Dawn', palette: DAWN, hasStars: true },
  {
    name: 'Aurora',
    palette: {
      ...NIGHT,
      backdrop: ['#03161F', '#05262F', '#08413F', '#0B5C52'],
      ground: ['#06302F', '#03161F'],
    },
    hasStars: true,
  },
  {
    name: 'Paper',
    palette: {
      ...DAWN,
      backdrop: ['#FCF9F1', '#FAF5E9', '#F5EEDD', '#F0E7D2'],
      ground: ['#FFFDF8', '#F5EEDD'],
      text: '#2E2618',
      secondaryText: '#5C5140',
    },
    hasStars: false,
  },
];
