import {common} from './common';
import {countEditor} from './countEditor';
import {countSheet} from './countSheet';
import {film} from './film';
import {handout} from './handout';
import {importClips} from './importClips';
import {library} from './library';
import {link} from './link';
import {moveEditor} from './moveEditor';
import {paywall} from './paywall';
import {player} from './player';
import {recovery} from './recovery';
import {routines} from './routines';
import {sets} from './sets';
import {studio} from './studio';
import {timeline} from './timeline';
import {workbook} from './workbook';

export const strings = {
  common,
  countEditor,
  countSheet,
  film,
  handout,
  importClips,
  library,
  link,
  moveEditor,
  paywall,
  player,
  recovery,
  routines,
  sets,
  studio,
  timeline,
  workbook,
} as const;
