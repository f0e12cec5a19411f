import firebaseConfig from '../../firebase.json';

/** The `demo-` prefix keeps the emulators from contacting a real project. */
export const PROJECT_ID = 'demo-edgemark';
export const LOOPBACK_HOST = '127.0.0.1';
export const METRO_PORT = 8081;

const { auth, firestore, functions } = firebaseConfig.emulators;
export const EMULATOR_PORTS = { auth: auth.port, firestore: firestore.port, functions: functions.port };
