import { openPrintDialog } from './printDialog.web';

/** A browser makes a PDF only through its print dialog, so the output is the page to print. */
export async function printHtml(html: string): Promise<string> {
  const url = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  await openPrintDialog(url);
  return url;
}
