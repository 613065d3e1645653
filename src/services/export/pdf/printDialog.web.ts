let frame: HTMLIFrameElement | undefined;

/** The frame stays until the next call, since some browsers return while the dialog is open. */
export async function openPrintDialog(url: string): Promise<void> {
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  page.setAttribute('aria-hidden', 'true');
  page.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((loaded) => {
    page.onload = loaded;
    page.src = url;
    document.body.append(page);
  });
  page.contentWindow?.print();
}
