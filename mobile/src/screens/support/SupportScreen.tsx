import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { IconButton } from '../../components/base/Button';
import { Column, Row } from '../../components/base/Layout';
import { Screen } from '../../components/base/Screen';
import { TextField } from '../../components/base/TextField';
import { SupportMenu } from './SupportMenu';
import { SupportSearchResults } from './SupportSearchResults';

const MAX_QUERY_LENGTH = 200;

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
        <Row gap="x2">
          <Column isFlexible>
            <TextField
              label="Search support"
              isLabelHidden
              placeholder="Search guides and problems"
              inputMode="search"
              autoCorrect={false}
              maxLength={MAX_QUERY_LENGTH}
              value={query}
              onChangeText={updateQuery}
            />
          </Column>
          {isSearching && (
            <IconButton label="Clear search" icon="x" isOutlined onPress={() => updateQuery('')} />
          )}
        </Row>
      }
    >
      {isSearching ? <SupportSearchResults query={query} /> : <SupportMenu />}
    </Screen>
  );
}
