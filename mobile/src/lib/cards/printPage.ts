import { saveFile } from '../saveFile';

/** Prints a page of HTML: through the share sheet on a phone, and at once on the web. */
export const printPage = (fileName: string, page: string): Promise<void> =>
  saveFile(fileName, 'text/html', new TextEncoder().encode(page));

/** Drops what printing kept. `saveFile` sees to that on a phone. */
export function forgetPrintedPage(): void {}
