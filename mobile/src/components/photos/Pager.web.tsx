import { useEffect, useRef } from 'react';

import type * as Native from './Pager';

const pageIn = (strip: HTMLElement) => Math.round(strip.scrollLeft / strip.clientWidth);

export const Pager: typeof Native.Pager = ({ index, onIndex, pages }) => {
  const strip = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const element = strip.current!;
    if (pageIn(element) !== index) element.scrollTo({ left: index * element.clientWidth });
  }, [index]);
  return (
    <div
      ref={strip}
      onScroll={({ currentTarget }) => currentTarget.clientWidth && onIndex(pageIn(currentTarget))}
      className="absolute inset-0 flex snap-x snap-mandatory overflow-x-auto [scrollbar-width:none]"
    >
      {pages.map((page) => (
        <div key={page.key} className="flex w-full shrink-0 snap-center">
          {page}
        </div>
      ))}
    </div>
  );
};
