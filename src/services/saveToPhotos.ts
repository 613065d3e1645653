import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { ExportedFile } from '../types/export';

export type SaveOutcome = 'saved' | 'downloaded' | 'denied';

const ADD_ONLY = true;

export async function saveToPhotos(file: ExportedFile): Promise<SaveOutcome> {
  const { granted } = await requestPermissionsAsync(ADD_ONLY, []);
  if (!granted) return 'denied';
  await Asset.create(file.uri);
  return 'saved';
}
