import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';

export function parseXml(text: string) {
  return new DOMParser({ onError: onErrorStopParsing }).parseFromString(text.trim(), 'text/xml');
}
