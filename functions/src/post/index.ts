import { noteWrite } from '../catalogue/refresh';
import { eraseThreadIfDeleted } from '../comment/erase';
import { announcePost } from '../cookbook/announce';
import { eraseNewsIfDeleted } from '../notification/erase-inbox';
import { onWrite } from '../shared/trigger';
import { settlePostCount } from './post-count';

export const onPostWritten = onWrite('posts', (written) =>
  Promise.all([
    noteWrite('post', written),
    settlePostCount(written),
    eraseThreadIfDeleted(written),
    eraseNewsIfDeleted(written),
    announcePost(written),
  ]),
);
