import { useState } from 'react';

const FIRST_PAGE_SIZE = 20;
const NEXT_PAGE_SIZE = 100;

/** Reveals a long list page by page, so that the content below it stays within reach. */
export function usePagination<T>(items: readonly T[]) {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  return {
    visibleItems: items.slice(0, visibleCount),
    hiddenItems: items.slice(visibleCount),
    showMore: () => setVisibleCount(visibleCount + NEXT_PAGE_SIZE),
  };
}
