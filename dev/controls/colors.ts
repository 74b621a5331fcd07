/** Independent of the app's theme, so that the tooling is never taken for a part of the app. */
export const COLORS = {
  scrim: 'rgba(0, 0, 0, 0.5)',
  handle: 'rgba(140, 140, 150, 0.7)',
  surface: '#1C1F24',
  control: '#333841',
  selected: '#9AD1FF',
  text: '#F2F4F7',
  secondaryText: '#B4BBC6',
} as const;
