import { useEffect, useState } from 'react';

/**
 * Returns `searchText` one task later, so keystrokes that queue up during a search cause only one
 * more. Unlike `useDeferredValue`, it starts no render that React can discard: see `RecyclingList`.
 */
export function useDebouncedQuery(searchText: string): string {
  const [query, setQuery] = useState(searchText);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(searchText), 0);
    return () => clearTimeout(timer);
  }, [searchText]);

  return query;
}
