import {common} from './common';
import {countEditor} from './countEditor';
import {countSheet} from './countSheet';
import {film} from './film';
import {handout} from './handout';
import {handsFree} from './handsFree';
import {importClips} from './importClips';
import {library} from './library';
import {link} from './link';
import {moveEditor} from './moveEditor';
import {packages} from './packages';
import {paywall} from './paywall';
import {player} from './player';
import {practiceLog} from './practiceLog';
import {profile} from './profile';
import {progress} from './progress';
import {recovery} from './recovery';
import {routines} from './routines';
import {sets} from './sets';
import {settings} from './settings';
import {studio} from './studio';
import {timeline} from './timeline';
import {workbook} from './workbook';

export const strings = {
  common,
  countEditor,
  countSheet,
  film,
  handout,
  handsFree,
  importClips,
  library,
  link,
  moveEditor,
  packages,
  paywall,
  player,
  practiceLog,
  profile,
  progress,
  recovery,
  routines,
  sets,
  settings,
  studio,
  timeline,
  workbook,
} as const;
