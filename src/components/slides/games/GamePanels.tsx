import type { Game } from '@rafters/domain/games/game';
import type { GameNote } from '@rafters/domain/games/gameNotes';
import type { LineScoreColumn } from '@rafters/domain/games/lineScore';
import type { OddsEntry } from '@rafters/domain/games/odds';
import type { ReactElement } from 'react';

import { Box } from '../shared/Box';
import { useSlideLayout } from '../shared/slideEnvironment';
import { getLineScoreWidth, LineScore } from './LineScore';
import { getOddsPanelWidth, OddsPanel } from './OddsPanel';
import { TextPanel } from './TextPanel';

/** Of the content width: the most for a table beside a note, and the width of a single panel. */
const MAX_WIDTH_RATIO = 0.62;

/** A game has one table at most: a line score once it has started, and odds before that. */
export interface PanelContent {
  notes: GameNote[];
  columns: LineScoreColumn[];
  odds: OddsEntry[];
}

export function countPanels({ notes, columns, odds }: PanelContent): number {
  return notes.length + Number(columns.length > 0 || odds.length > 0);
}

interface GamePanelsProps {
  game: Game;
  content: PanelContent;
  /** Of each panel. */
  height: number;
}

/** The notes and the table, side by side or, on a screen held upright, one above the other. */
export function GamePanels({ game, content, height }: GamePanelsProps): ReactElement {
  const { shape, contentWidth, gap } = useSlideLayout();
  const { notes, columns, odds } = content;
  const isSingle = countPanels(content) === 1;

  const getWidths = (): { note: number; table: number } => {
    const maxWidth = contentWidth * MAX_WIDTH_RATIO;
    if (shape === 'tall') return { note: contentWidth, table: contentWidth };
    if (isSingle) return { note: maxWidth, table: maxWidth };
    if (notes.length > 1) return { note: (contentWidth - gap) / 2, table: 0 };
    const idealWidth = columns.length > 0 ? getLineScoreWidth(columns) : getOddsPanelWidth(odds);
    const table = Math.min(idealWidth, maxWidth);
    return { note: contentWidth - table - gap, table };
  };
  const widths = getWidths();

  return (
    <Box
      style={{ flexDirection: shape === 'tall' ? 'column' : 'row', justifyContent: 'center', gap }}
    >
      {notes.map((note, index) => (
        <TextPanel
          key={index}
          {...note}
          width={widths.note}
          height={height}
          align={isSingle ? 'center' : 'left'}
        />
      ))}
      {columns.length > 0 && (
        <LineScore game={game} columns={columns} width={widths.table} height={height} />
      )}
      {odds.length > 0 && <OddsPanel entries={odds} width={widths.table} height={height} />}
    </Box>
  );
}
