import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

import { Text } from './Text';

export const ROW_GAP = 6;

interface SectionProps {
  title?: string;
  /** At the end of the heading, such as "3 of 10". */
  hint?: string;
  /** A line of explanation under the rows. */
  footnote?: string;
  children?: ReactNode;
}

/** A ruled heading over a group of rows. */
export function Section({ title, hint, footnote, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <View style={styles.heading}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          {hint !== undefined && (
            <Text variant="detail" color="textSecondary">
              {hint}
            </Text>
          )}
        </View>
      )}
      {children}
      {footnote !== undefined && (
        <Text variant="detail" color="textSecondary">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: ROW_GAP },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.md,
    paddingBottom: SPACING.xs,
    marginBottom: ROW_GAP,
    borderBottomWidth: 1,
    borderBottomColor: colors.textMuted,
  },
  title: { flex: 1 },
}));
