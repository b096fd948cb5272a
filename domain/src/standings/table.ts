import type { Team } from '../games/game';

export type Tone = 'positive' | 'warning' | 'negative' | 'blue' | 'textSecondary';

export interface TableColumn {
  label: string;
  /** The figures that decide the order are drawn in bold. */
  isPrimary?: boolean;
  /** Left out where the other columns would otherwise be too small to read. */
  isOptional?: boolean;
}

export interface TableCell {
  text: string;
  tone?: Tone;
  arrow?: 'up' | 'down';
}

export interface CutLine {
  label: string;
  tone: Tone;
}

/** A clinch mark beside a name or, without `mark`, a zone's colour at the edge of a row. */
export interface LegendItem {
  mark?: string;
  label: string;
  tone: Tone;
}

export interface TableRow {
  rank: number;
  team: Team;
  /** One per column of the view. */
  cells: TableCell[];
  /** Starts a section of the table, above this row. */
  heading?: string;
  /** Drawn below this row. */
  cutLine?: CutLine;
  isBelowCut?: boolean;
  clinch?: LegendItem;
  zone?: LegendItem;
}

export interface Table {
  title?: string;
  /** Names a page on which every table has the same one, such as a conference. */
  parentName?: string;
  rows: TableRow[];
}

/** Tables that are read together, before they are divided into pages. */
export interface TableView {
  id: string;
  name: string;
  columns: TableColumn[];
  tables: Table[];
}
