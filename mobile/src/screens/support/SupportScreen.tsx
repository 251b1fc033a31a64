import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { Screen } from '../../components/base/Screen';
import { SearchField } from '../../components/base/SearchField';
import { SupportMenu } from './SupportMenu';
import { SupportSearchResults } from './SupportSearchResults';

export function SupportScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const scrollRef = useRef<ScrollView>(null);
  const isSearching = query.trim() !== '';

  function updateQuery(text: string): void {
    setQuery(text);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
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
