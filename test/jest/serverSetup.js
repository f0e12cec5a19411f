const { adminFirestore } = require('../../dev/emulators/admin');
const { closeClients } = require('../../dev/emulators/signInClient');

// Tests provoke refusals, which the SDK would log with the whole request.
require('firebase/firestore/lite').setLogLevel('silent');

afterAll(async () => {
  await closeClients();
  await adminFirestore.terminate();
});
