import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import * as services from '@/modules/firebase/services';
import { emulators } from './config';

export const { auth, firestore, functions } = services;

const { host, ...ports } = emulators;
connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firestore, host, ports.firestore);
connectFunctionsEmulator(functions, host, ports.functions);
