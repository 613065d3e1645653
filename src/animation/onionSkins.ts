import type { Project } from '../types/project';

export interface OnionSkin {
  frameId: string;
  /** Negative before the current frame, positive after it. */
  offset: number;
}

type OnionOptions = Pick<Project, 'frameOrder' | 'onionPrev' | 'onionNext' | 'onionLoop'>;

/** Nearest first. In a short loop a frame shows once, on the side where it is nearer. */
export function onionSkins(options: OnionOptions, index: number): OnionSkin[] {
  const { frameOrder, onionPrev, onionNext, onionLoop } = options;
  const count = frameOrder.length;
  const nearness = ({ offset }: { offset: number }): number =>
    Math.abs(offset) + (frameOrder[index + offset] ? 0 : 0.5);
  return Array.from({ length: onionPrev + onionNext + 1 }, (_, step) => step - onionPrev)
    .map((offset) => {
      const place = onionLoop ? (((index + offset) % count) + count) % count : index + offset;
      return { frameId: frameOrder[place], offset };
    })
    .filter(({ frameId }) => frameId !== undefined && frameId !== frameOrder[index])
    .sort((a, b) => nearness(a) - nearness(b))
    .filter(({ frameId }, at, skins) => skins.findIndex((skin) => skin.frameId === frameId) === at);
}
