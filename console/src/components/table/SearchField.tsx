import { Search } from 'lucide-react';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useListParams } from '@console/hooks/use-list';

const DEBOUNCE_MS = 250;
const MAX_QUERY_LENGTH = 200;

/** The search of a list. It writes to the URL after a pause in typing, and the slash key focuses it. */
export function SearchField({ label }: { label: string }) {
  const { query, setParam } = useListParams();
  const inputRef = useRef<HTMLInputElement>(null);
  // Holds typed text only until the URL has it, so that Back and "Clear search" change the input too.
  const [pendingText, setPendingText] = useState<string>();
  if (pendingText === query) setPendingText(undefined);

  const commitText = useEffectEvent((text: string) => setParam('query', text, { replace: true }));

  useEffect(() => {
    if (pendingText === undefined) return;
    const timeoutId = setTimeout(() => commitText(pendingText), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [pendingText]);

  useEffect(() => {
    function focusOnSlash(event: KeyboardEvent) {
      if (event.key !== '/' || document.activeElement?.closest('input, select, dialog')) return;
      event.preventDefault();
      inputRef.current?.focus();
    }
    document.addEventListener('keydown', focusOnSlash);
    return () => document.removeEventListener('keydown', focusOnSlash);
  }, []);

  return (
    <div role="search" className="relative mr-auto max-w-72 grow basis-44">
      <Search
        size={18}
        className="pointer-events-none absolute inset-y-0 left-4 my-auto text-foreground-muted"
      />
      <input
        ref={inputRef}
        type="search"
        aria-label={label}
        aria-keyshortcuts="/"
        placeholder={label}
        maxLength={MAX_QUERY_LENGTH}
        value={pendingText ?? query}
        onChange={(event) => setPendingText(event.target.value)}
        className="peer h-11 w-full rounded-full bg-surface-muted pl-11 pr-4 text-small placeholder:text-foreground-muted"
      />
      <kbd
        aria-hidden
        className="pointer-events-none absolute right-4 top-3 hidden rounded-md bg-surface px-2 py-0.5 font-sans text-caption text-foreground-muted lg:peer-placeholder-shown:block"
      >
        /
      </kbd>
    </div>
  );
}
