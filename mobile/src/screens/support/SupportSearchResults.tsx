import { useMemo, type ReactElement } from 'react';
import { EmptyState } from '../../components/base/EmptyState';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { searchSupport, type SearchResult } from '../../domain/support/supportSearch';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const RESULT_ICONS = { guide: 'book-open', symptom: 'help-circle', remedy: 'tool' } as const;

export function SupportSearchResults({ query }: { query: string }): ReactElement {
  const navigation = useAppNavigation();
  const results = useMemo(() => searchSupport(query), [query]);

  function openResult({ target, title }: SearchResult): void {
    switch (target.kind) {
      case 'guide':
        return navigation.navigate('Guide', { guideId: target.guideId });
      case 'symptom':
        return navigation.navigate('Troubleshooting', { topic: target.symptomId });
      case 'remedy':
        return navigation.navigate('Remedy', { title });
    }
  }

  if (results.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No match"
        hint="Try one word, such as ballast, cable or ephemeris."
        action={{
          label: 'Browse the symptoms',
          variant: 'secondary',
          onPress: () => navigation.navigate('Symptoms'),
        }}
      />
    );
  }
  return (
    <ListGroup title="Results">
      {results.map((result) => (
        <ListRow
          key={result.title}
          label={result.title}
          hint={result.excerpt ?? 'Find the cause step by step.'}
          icon={RESULT_ICONS[result.target.kind]}
          onPress={() => openResult(result)}
        />
      ))}
    </ListGroup>
  );
}
