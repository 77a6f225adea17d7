export type {HandsFreeCommand} from '../../domain/handsFree/types';
export {GestureZone} from './GestureZone';
export {HandsFreeCamera} from './HandsFreeCamera';
export {HandsFreeChooser} from './HandsFreeChooser';
export {useHandsFree, type HandsFree} from './useHandsFree';
export {VoiceIndicator} from './VoiceIndicator';
