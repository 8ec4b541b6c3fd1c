import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { MAX_QUERY_LENGTH } from '../../../core/schemas/search';
import { translate } from '../../i18n/translate';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <TextField
      ref={inputRef}
      label={translate('search.fieldLabel')}
      isLabelHidden
      placeholder={translate('search.placeholder')}
      icon="magnify"
      value={query}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        query !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={translate('search.clear')}
            onPress={clearQuery}
            testID="search.clear"
          />
        )
      }
      testID="search.input"
    />
  );
}
