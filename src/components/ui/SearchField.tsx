import type { ReactElement } from 'react';

import { useThemeColors } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
  const colors = useThemeColors();
  return (
    <TextField
      label={label}
      isLabelHidden
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={20} color={colors.textMuted} />}
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={20}
            color="textMuted"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
