// Importing this gives the server's code its local providers.
import type { Ice } from '@cooking/core/live';
import { throughRelay } from '../../functions/src/live/relay';
import { provide } from '../../functions/src/providers';
import { db } from '../../functions/src/shared/firebase';
import { folderStore, mediaFolder } from './folder-store';
import { isLocal } from './local';
import { localIdentityCheck, localPayouts, localStore } from './money';
import { retryClosedTransactions } from './transaction-retry';

const NO_RELAY: Ice = { iceTransportPolicy: 'all', iceServers: [] };

function onlyLocally<StandIn>(standIn: StandIn): StandIn | null {
  return isLocal() ? standIn : null;
}

provide({
  media: () => folderStore(mediaFolder()),
  ice(caller) {
    const urls = process.env.TURN_URLS?.match(/[^\s,]+/g);
    const secret = process.env.TURN_SECRET;
    return urls && secret ? throughRelay({ urls, secret }, caller) : onlyLocally(NO_RELAY);
  },
  store: () => onlyLocally(localStore),
  identityCheck: () => onlyLocally(localIdentityCheck),
  payouts: () => onlyLocally(localPayouts),
});

retryClosedTransactions(db);
