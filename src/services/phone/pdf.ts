import type {PdfService} from '../pdf';

export const phonePdf: PdfService = {};
