import { useState } from 'react';
import { limits } from '../services/api';
import { useDebouncedValue } from './useDebouncedValue';

/** The text of a search field, and the debounced `query` to send. */
export function useSearchQuery() {
  const [text, setText] = useState('');
  const query = useDebouncedValue(
    text.trim().slice(0, limits.searchQueryMaxLength),
  );
  return { text, setText, query: query || undefined };
}
