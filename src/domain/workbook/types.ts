/** Stored apart from its routine, so typing never rewrites the timeline. */
export interface Workbook {
  /** The routine's id. */
  id: string;
  html: string;
  updatedAt: string;
}

export interface WorkbookVersion {
  id: string;
  routineId: string;
  html: string;
  savedAt: string;
}
