import { createElement } from 'react';

// A map has hundreds of elements, and on the web react-native-svg works out styles, transforms and
// touch handlers for each. The map uses only standard attributes, so it goes straight to the DOM.
const element = (tag: string) =>
  function SvgElement({ testID, ...attributes }: { testID?: string }) {
    const all: object = testID ? { ...attributes, 'data-testid': testID } : attributes;
    return createElement(tag, all);
  };

export const Circle = element('circle');
export const ClipPath = element('clipPath');
export const Defs = element('defs');
export const G = element('g');
export const Path = element('path');
export const Pattern = element('pattern');
export const Rect = element('rect');
export const Svg = element('svg');
/** The most numerous, and none has a test id. */
export const Text = 'text';
