export type EditorSheet = 'cover' | 'frame' | 'source' | null;

export interface EditorSheetProps {
  openSheet: EditorSheet;
  onSheetChange(sheet: EditorSheet): void;
}
