import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { importPhoto } from './importPhoto';

/**
 * An upright PNG of the photo that the user picks, or null if none is picked. Rejects when the
 * file is no picture. The system's picker grants that one photo, so no permission is needed.
 */
export async function pickTracePhoto(maxSide: number): Promise<Uint8Array | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // Under 1, the picker decodes the whole photo to compress it: 195 MB at 48 megapixels.
    quality: 1,
    // iOS then hands over a JPEG in place of a HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets ? importPhoto(assets[0].uri, maxSide) : null;
}
