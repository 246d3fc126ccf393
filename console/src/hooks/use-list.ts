import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useSearchParams, type NavigateOptions } from 'react-router';

import type { Page } from '@/dtos';
import type { Option } from '@console/utils/options';

/** Reads and writes the search, the filters and the page of a list, which live in the URL. */
export function useListParams() {
  const [searchParams, setSearchParams] = useSearchParams();

  function setParam(name: string, value: string, options?: NavigateOptions) {
    const nextParams = new URLSearchParams(searchParams);
    nextParams.delete('cursor');
    if (value === '') nextParams.delete(name);
    else nextParams.set(name, value);
    setSearchParams(nextParams, options);
  }

  // A keyset cursor leads only forward, so the URL holds the cursors of the earlier pages too.
  function setCursors(cursors: string[]) {
    const nextParams = new URLSearchParams(searchParams);
    nextParams.delete('cursor');
    for (const cursor of cursors) nextParams.append('cursor', cursor);
    setSearchParams(nextParams);
  }

  return {
    searchParams,
    query: searchParams.get('query') ?? '',
    cursors: searchParams.getAll('cursor'),
    setParam,
    setCursors,
  };
}

/** A filter of a list. Its `value` is undefined unless the URL names one of its `options`. */
export interface ListFilter<Value extends string = string> {
  value: Value | undefined;
  options: Option<Value>[];
  setValue: (value: string) => void;
}

/** Binds a filter to the URL parameter `name`. */
export function useListFilter<Value extends string>(
  name: string,
  options: Option<Value>[],
): ListFilter<Value> {
  const { searchParams, setParam } = useListParams();
  const selectedOption = options.find(({ value }) => value === searchParams.get(name));
  return { value: selectedOption?.value, options, setValue: (value) => setParam(name, value) };
}

/** Loads the page of a list that the URL names. `queryKey` includes the values of the list's filters. */
export function useList<Item>(
  queryKey: unknown[],
  fetchPage: (params: { query: string; cursor?: string }) => Promise<Page<Item>>,
) {
  const { query, cursors } = useListParams();
  const params = { query, cursor: cursors.at(-1) };
  return useQuery({
    queryKey: [...queryKey, params],
    queryFn: () => fetchPage(params),
    placeholderData: keepPreviousData,
  });
}
