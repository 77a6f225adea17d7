import type {VideoInspectorService} from '../videoInspector';

export const phoneVideoInspector: VideoInspectorService = {};
