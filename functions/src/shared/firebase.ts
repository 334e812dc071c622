import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

const projectId = process.env.GCLOUD_PROJECT;

// Without these two names, the SDK asks the cloud's metadata server for them.
const app = initializeApp({
  projectId,
  serviceAccountId: `${projectId}@appspot.gserviceaccount.com`,
});

export const auth = getAuth(app);
export const db = getFirestore(app);
