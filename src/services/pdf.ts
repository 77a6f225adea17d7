export interface PdfService {}
