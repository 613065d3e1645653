import type { ByteSink } from './bytes';

const urls: string[] = [];

export function clearOutputs(): void {
  urls.splice(0).forEach((url) => URL.revokeObjectURL(url));
}

export async function writeOutput(
  { mimeType }: { mimeType: string },
  produce: (write: ByteSink) => Promise<void>,
): Promise<string> {
  // The browser keeps blobs outside the page's heap, and moves them to disk when they grow.
  const parts: Blob[] = [];
  await produce((bytes) => parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])));
  return adoptOutput(URL.createObjectURL(new Blob(parts, { type: mimeType })));
}

export async function adoptOutput(url: string): Promise<string> {
  urls.push(url);
  return url;
}
