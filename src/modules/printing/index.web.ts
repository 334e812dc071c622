let frame: HTMLIFrameElement | undefined;

/** expo-print would print the app itself, so the page gets a frame, in which no script runs. */
export async function printPage(html: string): Promise<void> {
  frame?.remove();
  const page = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
  frame = page;
  page.sandbox.add('allow-same-origin', 'allow-modals');
  page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((loaded) => {
    page.onload = loaded;
    document.body.append(page);
  });
  page.contentWindow?.print();
}
