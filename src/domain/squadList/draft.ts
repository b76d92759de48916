/** Column indices by field; -1 selects no column, and an absent field is undecided. */
export type ColumnSelection = Partial<Record<'name' | 'lastName' | 'number', number>>;

export interface RowEdit {
  numberText?: string;
  name?: string;
  isIncluded?: boolean;
  /** Whether the row is a different person from the player whom its name matches. */
  isNamesake?: boolean;
}

export interface SquadListDraft {
  text: string;
  /** By table key, so that a selection never applies to a table with other columns. */
  selections: Record<string, ColumnSelection>;
  /** By row key. */
  edits: Record<string, RowEdit>;
}
