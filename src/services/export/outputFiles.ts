import { Directory, File, Paths } from 'expo-file-system';
import type { ByteSink } from './bytes';

const folder = (): Directory => new Directory(Paths.cache, 'exports');

/** Removes the last export, or what there is of the one that was being made. */
export function clearOutputs(): void {
  if (folder().exists) folder().delete();
}

export function newOutputUri(name: string): string {
  folder().create({ idempotent: true });
  return new File(folder(), name).uri;
}

/** Streams what `produce` writes into a file, and gives its URI. */
export async function writeOutput(
  { name }: { name: string; mimeType: string },
  produce: (write: ByteSink) => Promise<void>,
): Promise<string> {
  const file = new File(newOutputUri(name));
  file.create();
  const handle = file.open();
  try {
    await produce((bytes) => handle.writeBytes(bytes));
    return file.uri;
  } finally {
    handle.close();
  }
}

/** Takes over a file that native code made, under the name that it is shared by. */
export async function adoptOutput(uri: string, name: string): Promise<string> {
  const target = newOutputUri(name);
  await new File(uri).move(new File(target));
  return target;
}
