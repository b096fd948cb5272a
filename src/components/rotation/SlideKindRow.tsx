import { SLIDE_KIND_LABELS, type SlideKind } from '@rafters/domain/slides/slideKinds';
import { formatCount } from '@rafters/domain/text/formatText';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ROW_GAP } from '@/components/ui/Section';
import { SLIDE_KIND_ICONS } from '@/constants/icons';
import { createThemedStyles } from '@/hooks/useTheme';

export const DRAG_HANDLE_WIDTH = 52;

interface SlideKindRowProps {
  kind: SlideKind;
  slideCount: number;
  isFirst: boolean;
  isLast: boolean;
  /** Shows the move buttons, which do what a drag does for those who cannot drag. */
  isSelected: boolean;
  isDragging: boolean;
  onPress: () => void;
  onMove: (offset: -1 | 1) => void;
  onDragStart: () => void;
}

export function SlideKindRow({
  kind,
  slideCount,
  isFirst,
  isLast,
  isSelected,
  isDragging,
  onPress,
  onMove,
  onDragStart,
}: SlideKindRowProps): ReactElement {
  const styles = useStyles();
  const label = SLIDE_KIND_LABELS[kind];
  return (
    <View style={styles.cell}>
      <ListRow
        title={label}
        detail={slideCount > 0 ? formatCount(slideCount, 'slide') : 'Nothing to show, skipped'}
        detailLineCount={1}
        icon={SLIDE_KIND_ICONS[kind]}
        aria-expanded={isSelected}
        accessibilityHint="Shows buttons that move it up or down"
        style={(isDragging || isSelected) && styles.active}
        onPress={onPress}
        action={
          <>
            {isSelected && (
              <IconButton
                icon="arrow-up"
                label={`Move ${label} up`}
                size={20}
                disabled={isFirst}
                onPress={() => onMove(-1)}
              />
            )}
            {isSelected && (
              <IconButton
                icon="arrow-down"
                label={`Move ${label} down`}
                size={20}
                disabled={isLast}
                onPress={() => onMove(1)}
              />
            )}
            <IconButton
              icon="reorder-two-outline"
              label={`Drag ${label}`}
              color="textSecondary"
              onPressIn={onDragStart}
              style={styles.handle}
            />
          </>
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { paddingBottom: ROW_GAP },
  active: { backgroundColor: colors.surfaceRaised },
  handle: { width: DRAG_HANDLE_WIDTH, touchAction: 'none' },
}));
