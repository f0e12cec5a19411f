import { createHeadlessDevice } from '../../dev/standIns/headlessDevice';
import { createStalledServices } from '../../dev/standIns/stalledServices';
import { getTestEmail } from '../../dev/testLogins';
import { ServiceError } from '../../src/lib/errors';
import { loadAccount } from '../../src/store/account/loadAccount';
import { createAccountStore } from '../../src/store/createAccountStore';
import { createMemoryLogServer } from './memoryLogServer';
import { SKATER } from './records';

/** Services that answer the requests of a sync. Every other request stalls until a test replaces it. */
export function createTestServices({
  profile = SKATER,
  links = [],
  server = createMemoryLogServer(),
  storage,
} = {}) {
  const services = { ...createStalledServices(), ...createHeadlessDevice(storage), log: { ...server } };
  const storedProfile = { ...profile };
  services.users.fetchProfile = async () => ({ ...storedProfile });
  services.users.writeSetting = async (_userId, setting, isEnabled) =>
    void Object.assign(storedProfile, { [setting]: isEnabled });
  services.links.fetchLinks = async () => links;
  services.links.fetchLink = async ({ skaterId }) => links.find((link) => link.skaterId === skaterId);
  services.blockedCoaches.fetchBlockedCoaches = async () => [];
  return services;
}

export function createFailingRequest(kind, reason) {
  return () => Promise.reject(new ServiceError(kind, 'Injected failure', { reason }));
}

export function toAuthUser({ id, username }) {
  return { id, email: getTestEmail(username) };
}

export async function loadStore(services, profile = SKATER) {
  const store = createAccountStore(services, toAuthUser(profile));
  await store.dispatch(loadAccount());
  return store;
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => Object.assign(deferred, { resolve }));
  return deferred;
}
