export { ConflictChoices } from './conflict-choices';
export { StoredConflicts } from './stored-conflicts';
