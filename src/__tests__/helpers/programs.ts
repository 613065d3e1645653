import { execFileSync } from 'node:child_process';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Exported files are judged by other people's decoders.

export function run(program, ...args) {
  return execFileSync(program, args, { maxBuffer: Infinity, stdio: ['ignore', 'pipe', 'pipe'] });
}

export function scratchFile(name, bytes) {
  const file = path.join(mkdtempSync(path.join(tmpdir(), 'flipbook-')), name);
  writeFileSync(file, bytes);
  return file;
}

/** ffprobe's facts about a picture or video, with each frame's length in milliseconds. */
export function probe(file) {
  const args = ['-v', 'error', '-of', 'json', '-show_streams', '-show_packets', file];
  const { streams, packets } = JSON.parse(run('ffprobe', ...args).toString());
  return { ...streams[0], delays: packets.map((packet) => 1000 * Number(packet.duration_time)) };
}

/** Every stored frame, as ffmpeg decodes it. */
export function decode(file) {
  const { width, height } = probe(file);
  const output = ['-vsync', 'passthrough', '-f', 'rawvideo', '-pix_fmt', 'rgba', '-'];
  const bytes = run('ffmpeg', '-v', 'error', '-i', file, ...output);
  const size = width * height * 4;
  return Array.from({ length: bytes.length / size }, (_, index) => {
    const rgba = bytes.subarray(index * size, (index + 1) * size);
    const at = (x, y) => {
      const start = (Math.floor(y) * width + Math.floor(x)) * 4;
      return [...rgba.subarray(start, start + 4)];
    };
    return { rgba, at };
  });
}

export const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);
