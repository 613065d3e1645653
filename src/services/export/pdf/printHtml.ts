import { printToFileAsync } from 'expo-print';
import type { Size } from '../../../types/geometry';

const POINTS_PER_MM = 72 / 25.4;

/** Gives the PDF's URI. `sheet` is in millimetres. */
export async function printHtml(html: string, sheet: Size): Promise<string> {
  const { uri } = await printToFileAsync({
    html,
    width: Math.round(sheet.width * POINTS_PER_MM),
    height: Math.round(sheet.height * POINTS_PER_MM),
  });
  return uri;
}
