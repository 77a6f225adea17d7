export const CV_ENTRY_KINDS = ['credit', 'affiliation', 'result'] as const;
export type CvEntryKind = (typeof CV_ENTRY_KINDS)[number];

export interface CvEntry {
  id: string;
  kind: CvEntryKind;
  title: string;
  organisation: string;
  role: string;
  /** YYYY-MM-DD, with no time zone. */
  startDate: string;
  endDate?: string;
  routineId?: string;
}
