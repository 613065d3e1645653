import { hexChannels } from './hexChannels';

/** Hue in degrees; saturation and value from 0 to 1. */
export interface Hsv {
  hue: number;
  saturation: number;
  value: number;
}

export function hsvToHex({ hue, saturation, value }: Hsv): string {
  const channel = (offset: number): string => {
    const sector = (offset + hue / 60) % 6;
    const level = value * (1 - saturation * Math.max(0, Math.min(sector, 4 - sector, 1)));
    return Math.round(level * 255)
      .toString(16)
      .padStart(2, '0');
  };
  return `#${channel(5)}${channel(3)}${channel(1)}`.toUpperCase();
}

export function hexToHsv(hex: string): Hsv {
  const [red, green, blue] = hexChannels(hex).map((level) => level / 255);
  const value = Math.max(red, green, blue);
  const chroma = value - Math.min(red, green, blue);
  if (chroma === 0) return { hue: 0, saturation: 0, value };
  let sector = 4 + (red - green) / chroma;
  if (value === red) sector = 6 + (green - blue) / chroma;
  else if (value === green) sector = 2 + (blue - red) / chroma;
  return { hue: (sector % 6) * 60, saturation: chroma / value, value };
}
