import { saveFile } from '../saveFile';
import type * as Native from './shareText';

export const shareText: typeof Native.shareText = (name, text) =>
  saveFile(name, 'text/plain;charset=utf-8', new TextEncoder().encode(text));
