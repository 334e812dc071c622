import { noteWrite } from '../catalogue/refresh';
import { announceProfile } from '../cookbook/announce';
import { onWrite } from '../shared/trigger';
import { removeReplacedAvatar } from './avatar';

export const onProfileWritten = onWrite('profiles', (written) =>
  Promise.all([
    noteWrite('person', written),
    removeReplacedAvatar(written),
    announceProfile(written),
  ]),
);
