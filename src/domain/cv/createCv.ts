import type {TFunction} from 'i18next';
import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import moment from 'moment';
import type {Routine} from '../routine/types';
import {CV_ENTRY_KINDS, type CvEntry, type CvEntryKind} from './types';

export interface CvItem {
  id: string;
  title: string;
  /** The role and the organisation. May be empty. */
  details: string;
  dates: string;
  routine?: Routine;
}

export interface CvSection {
  kind: CvEntryKind;
  heading: string;
  items: CvItem[];
}

/** The text that the Profile tab, the PDF and the image have in common. */
export interface Cv {
  title: string;
  /** Empty when the dancer has entered no name. */
  subtitle: string;
  fileName: string;
  entryCount: number;
  /** One for each kind, newest entry first. */
  sections: CvSection[];
}

interface CvSource {
  dancerName: string;
  entries: readonly CvEntry[];
  routinesById: Readonly<Record<string, Routine>>;
}

function formatMonth(localDate: string): string {
  return moment.utc(localDate).format('MMM YYYY');
}

/** An affiliation without `endDate` is current. Any other entry is a single event. */
function formatDates(
  {kind, startDate, endDate}: CvEntry,
  t: TFunction,
): string {
  const start = formatMonth(startDate);
  const isCurrent = kind === 'affiliation' && !endDate;
  const end = isCurrent
    ? t('profile.present')
    : formatMonth(endDate ?? startDate);
  return start === end ? start : t('profile.dateRange', {start, end});
}

export function createCv(
  {dancerName, entries, routinesById}: CvSource,
  t: TFunction,
): Cv {
  const sortedEntries = orderBy(
    entries,
    ['startDate', 'title'],
    ['desc', 'asc'],
  );
  const createItem = (entry: CvEntry): CvItem => ({
    id: entry.id,
    title: entry.title,
    details: compact([entry.role, entry.organisation]).join(' · '),
    dates: formatDates(entry, t),
    routine: entry.routineId ? routinesById[entry.routineId] : undefined,
  });
  return {
    title: dancerName || t('profile.cv'),
    subtitle: dancerName ? t('profile.cv') : '',
    fileName: dancerName
      ? t('profile.export.fileName', {name: dancerName})
      : t('profile.cv'),
    entryCount: entries.length,
    sections: CV_ENTRY_KINDS.map(kind => ({
      kind,
      heading: t(`profile.sections.${kind}`),
      items: sortedEntries.filter(entry => entry.kind === kind).map(createItem),
    })),
  };
}

export function listExportedSections({sections}: Cv): CvSection[] {
  return sections.filter(section => section.items.length > 0);
}
