import type * as Native from './printPage';

let frame: HTMLIFrameElement | undefined;

export const forgetPrintedPage: typeof Native.forgetPrintedPage = () => {
  frame?.remove();
  frame = undefined;
};

// Not as a download, which would leave every child's code in a shared Downloads folder.
export const printPage: typeof Native.printPage = async (fileName, page) => {
  forgetPrintedPage();
  frame = document.createElement('iframe');
  Object.assign(frame, { title: fileName, srcdoc: page, inert: true });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  const loaded = new Promise((resolve) => frame!.addEventListener('load', resolve));
  document.body.append(frame);
  await loaded;
  frame.contentWindow!.print();
};
