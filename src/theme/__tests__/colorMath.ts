/** Red, green and blue from 0 to 255, and alpha from 0 to 1. */
type Rgba = [number, number, number, number];

function parseColor(color: string): Rgba {
  if (/^#([0-9a-f]{2}){3,4}$/i.test(color)) {
    const [red, green, blue, alpha = 255] = color.match(/\w\w/g)!.map((pair) => parseInt(pair, 16));
    return [red, green, blue, alpha / 255];
  }
  if (color.startsWith('rgba(')) return color.match(/[\d.]+/g)!.map(Number) as Rgba;
  throw new Error(`Color "${color}" is neither hexadecimal nor rgba().`);
}

/** The opaque color of `color`, drawn at `opacity` over the opaque `background`. */
export function compositeColor(color: string, background: string, opacity = 1): string {
  const top = parseColor(color);
  const bottom = parseColor(background);
  if (bottom[3] !== 1) throw new Error(`Background "${background}" is not opaque.`);
  const alpha = top[3] * opacity;
  const channels = [0, 1, 2].map((index) => top[index] * alpha + bottom[index] * (1 - alpha));
  return `rgba(${channels.map(Math.round).join(', ')}, 1)`;
}

function getRelativeLuminance(color: string): number {
  const [red, green, blue] = parseColor(color).map((channel) => {
    const fraction = channel / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio of `textColor`, which may be translucent, on `background`. */
export function getContrastRatio(textColor: string, background: string): number {
  const luminances = [compositeColor(textColor, background), background].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
