export {LengthField} from './LengthField';
export {MusicImportProgress} from './MusicImportProgress';
export {NameField, RenameRoutineSheet} from './RenameRoutineSheet';
export {TimeField} from './TimeField';
export {useDeleteRoutine} from './useDeleteRoutine';
export {useMusicImport, type MusicImport} from './useMusicImport';
