import type { ReactElement } from 'react';

import { useThemeColors } from '@/hooks/useTheme';
import { playHaptic } from '@/services/haptics';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckRowProps extends ListRowProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** An item of a list from which the owner chooses. Pass `role="radio"` for a single choice. */
export function CheckRow({ isChecked, onChange, ...props }: CheckRowProps): ReactElement {
  const colors = useThemeColors();
  return (
    <ListRow
      role="checkbox"
      aria-label={props.title}
      aria-checked={isChecked}
      accessibilityHint={props.detail}
      {...props}
      onPress={() => {
        playHaptic('selection');
        onChange(!isChecked);
      }}
      trailing={
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isChecked ? colors.text : colors.textMuted}
        />
      }
    />
  );
}
