import type {AudioService} from '../audio';

export const phoneAudio: AudioService = {};
