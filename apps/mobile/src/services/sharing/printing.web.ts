import type { Printing, PrintJob } from './sharingTypes';

const FRAME_ID = 'print-frame';

/** The frame stays until the next job, because print() returns at once in mobile browsers. */
function loadFrame(html: string): Promise<HTMLIFrameElement> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame));
    document.body.append(frame);
  });
}

/** expo-print's browser build prints the app's own page. */
async function printHtml({ html }: PrintJob): Promise<void> {
  const { contentWindow } = await loadFrame(html);
  if (!contentWindow) throw new Error('The print frame has no contentWindow.');
  // Chrome names a saved PDF after the title of the top-level document.
  const appTitle = document.title;
  contentWindow.addEventListener('afterprint', () => (document.title = appTitle));
  document.title = contentWindow.document.title;
  contentWindow.print();
}

export const printing: Printing = { printHtml, sharePdf: printHtml };
