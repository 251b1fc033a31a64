import type { ReactElement } from 'react';
import { useIsNarrow } from '../../theme';
import { IconButton } from './Button';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** The accessible name. */
  label: string;
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({
  label,
  placeholder,
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <TextField
      label={label}
      isLabelHidden
      icon="search"
      placeholder={isNarrow ? 'Search' : placeholder}
      inputMode="search"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      value={query}
      onChangeText={onChange}
      accessory={
        query !== '' && (
          <IconButton
            label="Clear search"
            icon="x"
            color="textSecondary"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
