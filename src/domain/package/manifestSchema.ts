import round from 'lodash/round';
import size from 'lodash/size';
import moment from 'moment';
import {
  array,
  boolean,
  number,
  object,
  string,
  type ArraySchema,
  type ISchema,
  type ObjectSchema,
  type StringSchema,
} from 'yup';
import {
  MAX_BEATS_PER_COUNT,
  MAX_BPM,
  MIN_BEATS_PER_COUNT,
  MIN_BPM,
  SUBDIVISIONS,
  type CountSection,
} from '../count/types';
import {MAX_MEDIA_DURATION_MS, MAX_NAME_LENGTH} from '../limits';
import {MAX_TAG_LENGTH} from '../move/tags';
import type {Move} from '../move/types';
import {
  CUE_PRESETS,
  MAX_TRACK_COUNT,
  MAX_TRACK_NAME_LENGTH,
  type Routine,
} from '../routine/types';
import type {MoveSet} from '../set/types';
import {MAX_WORKBOOK_LENGTH} from '../workbook/notes/markup';
import {MAX_COUNT_NOTE_LENGTH} from '../workbook/sheet/notes';
import type {Workbook} from '../workbook/types';
import {PACKAGE_VERSION, type Manifest} from './format';

// The `ObjectSchema` annotations fail to compile when a record gains a field.

const MAX_LIST_LENGTH = 50_000;

function createListSchema<Item>(
  itemSchema: ISchema<Item>,
): ArraySchema<Item[], object> {
  return array(itemSchema).required().max(MAX_LIST_LENGTH);
}

/** Counts an emoji as one character, as the most lenient text input does. */
function createTextSchema(maxLength: number): StringSchema {
  return string().test('maxLength', text => size(text) <= maxLength);
}

function createFileNameSchema(extensions: string[]): StringSchema {
  return string().matches(
    new RegExp(`^\\w[\\w-]{0,63}\\.(${extensions.join('|')})$`),
  );
}

const idSchema = string()
  .required()
  .matches(/^[\w-]{1,64}$/);
const nameSchema = string().required().matches(/\S/).max(MAX_NAME_LENGTH);
const timestampSchema = string()
  .required()
  .test('iso8601', text => moment(text, moment.ISO_8601, true).isValid());
/** A link may start later than the longest stored video. */
const linkTimeSchema = number().integer().min(0).max(Number.MAX_SAFE_INTEGER);
const timeSchema = number().integer().min(0).max(MAX_MEDIA_DURATION_MS);
const bpmSchema = number()
  .min(MIN_BPM)
  .max(MAX_BPM)
  .test('decimals', bpm => bpm === undefined || round(bpm, 2) === bpm);
const countSchema = number().integer().min(1).max(MAX_BEATS_PER_COUNT);
const countSourceSchema = string()
  .required()
  .oneOf(['default', 'detected', 'manual'] as const);
const coverSchema = createFileNameSchema(['jpg', 'jpeg', 'png']);

const sectionSchema: ObjectSchema<CountSection> = object({
  startMs: linkTimeSchema.required(),
  kind: string()
    .required()
    .oneOf(['counted', 'rest'] as const),
  bpm: bpmSchema.required(),
  beatsPerCount: countSchema.required().min(MIN_BEATS_PER_COUNT),
  subdivision: string().required().oneOf(SUBDIVISIONS),
  firstCount: countSchema,
  name: createTextSchema(MAX_NAME_LENGTH),
  silentCounts: array(countSchema.required()).max(MAX_BEATS_PER_COUNT),
});

const moveSchema: ObjectSchema<Move> = object({
  id: idSchema,
  name: nameSchema,
  sourceType: string()
    .required()
    .oneOf(['recorded', 'imported', 'link'] as const),
  videoPath: createFileNameSchema(['mp4', 'm4v', 'mov']),
  linkUrl: string(),
  isPageLink: boolean(),
  coverPath: coverSchema,
  coverSource: string().oneOf(['frame', 'photo'] as const),
  coverFrameMs: timeSchema,
  tags: createListSchema(string().required().max(MAX_TAG_LENGTH)),
  notes: string().defined(),
  durationMs: timeSchema,
  inMs: linkTimeSchema.required(),
  outMs: timeSchema,
  sections: createListSchema(sectionSchema),
  countSource: countSourceSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const setSchema: ObjectSchema<MoveSet> = object({
  id: idSchema,
  name: nameSchema,
  coverPath: coverSchema,
  notes: string().defined(),
  suggestedMusic: string().defined(),
  startBpm: bpmSchema,
  items: createListSchema(object({id: idSchema, moveId: idSchema})),
  createdAt: timestampSchema,
});

const clipSchema = object({
  id: idSchema,
  moveId: idSchema,
  track: number().required().integer(),
  startMs: timeSchema.required(),
  endMs: timeSchema.required(),
});

const cueSchema = object({
  id: idSchema,
  atMs: timeSchema.required(),
  preset: string().required().oneOf(CUE_PRESETS),
  text: string().defined(),
  durationMs: timeSchema.required(),
});

const countNoteSchema = object({
  id: idSchema,
  atMs: timeSchema.required(),
  scope: string()
    .required()
    .oneOf(['count', 'row'] as const),
  text: createTextSchema(MAX_COUNT_NOTE_LENGTH).defined(),
});

const routineSchema: ObjectSchema<Routine> = object({
  id: idSchema,
  name: nameSchema,
  musicPath: createFileNameSchema(['mp3', 'm4a', 'wav']),
  musicName: createTextSchema(MAX_NAME_LENGTH),
  musicDurationMs: timeSchema.required().min(1),
  sections: createListSchema(sectionSchema),
  countSource: countSourceSchema,
  trackNames: array(createTextSchema(MAX_TRACK_NAME_LENGTH).defined())
    .required()
    .min(1)
    .max(MAX_TRACK_COUNT),
  clips: createListSchema(clipSchema),
  cues: createListSchema(cueSchema),
  countNotes: createListSchema(countNoteSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const workbookSchema: ObjectSchema<Workbook> = object({
  id: idSchema,
  html: string().defined().max(MAX_WORKBOOK_LENGTH),
  updatedAt: timestampSchema,
});

export const manifestSchema: ObjectSchema<Manifest> = object({
  version: number().required().oneOf([PACKAGE_VERSION]),
  type: string()
    .required()
    .oneOf(['move', 'set', 'routine'] as const),
  exportedAt: timestampSchema,
  items: object({
    moves: createListSchema(moveSchema),
    sets: createListSchema(setSchema),
    routines: createListSchema(routineSchema),
    workbooks: createListSchema(workbookSchema),
  }).required(),
});
