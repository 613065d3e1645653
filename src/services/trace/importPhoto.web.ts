/** Turns the picker's copy of a photo into an upright PNG. */
export async function importPhoto(uri: string, maxSide: number): Promise<Uint8Array> {
  const file = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  // The browser applies the EXIF orientation.
  const photo = await createImageBitmap(file);
  const scale = Math.min(1, maxSide / Math.max(photo.width, photo.height));
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(photo.width * scale)),
    Math.max(1, Math.round(photo.height * scale)),
  );
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No memory for the photo');
  context.imageSmoothingQuality = 'high';
  context.drawImage(photo, 0, 0, canvas.width, canvas.height);
  photo.close();
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}
