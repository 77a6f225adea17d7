import type {AudioDecoderService} from '../audioDecoder';

export const phoneAudioDecoder: AudioDecoderService = {};
