import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/base/Screen';
import { SearchField } from '../../components/base/SearchField';
import { useScrollReset } from '../../hooks/useScrollReset';
import { SupportMenu } from './SupportMenu';
import { SupportSearchResults } from './SupportSearchResults';

export function SupportScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [scrollRef, scrollToTop] = useScrollReset();
  const isSearching = query.trim() !== '';

  function updateQuery(text: string): void {
    setQuery(text);
    scrollToTop();
  }

  return (
    <Screen
      title="Support"
      scrollRef={scrollRef}
      toolbar={
        <SearchField
          label="Search support"
          placeholder="Guides and problems"
          query={query}
          onChange={updateQuery}
        />
      }
    >
      {isSearching ? <SupportSearchResults query={query} /> : <SupportMenu />}
    </Screen>
  );
}
