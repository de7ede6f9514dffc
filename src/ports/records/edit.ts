export interface CellEdit {
  sheetId: string;
  /** The source row, from 0, whatever view the edit was made in. */
  row: number;
  col: number;
  value: string;
  formula: string | null;
}

/** One formula that fills a whole added column. */
export interface FormulaColumn {
  sheetId: string;
  col: number;
  name: string;
  formula: string;
}
