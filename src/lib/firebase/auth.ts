import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import { hasErrorKind, ServiceError } from '../errors';
import type { Unsubscribe } from '../services';
import type { FirebaseClients } from './clients';
import { awaitResponse } from './requests';

export interface AuthUser {
  id: string;
  email: string;
}

export interface AuthService {
  onUserChange(listener: (user: AuthUser | null) => void): Unsubscribe;
  signIn(email: string, password: string): Promise<void>;
  createAccount(email: string, password: string): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  /** Confirms the signed-in user's password, which `deleteAccount` requires to be recent. */
  reauthenticate(password: string): Promise<void>;
  signOut(): Promise<void>;
}

export function createAuthService({ auth }: FirebaseClients): AuthService {
  return {
    onUserChange: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && { id: user.uid, email: user.email ?? '' })),
    async signIn(email, password) {
      await awaitResponse(signInWithEmailAndPassword(auth, email, password));
    },
    async createAccount(email, password) {
      await awaitResponse(createUserWithEmailAndPassword(auth, email, password));
    },
    async sendPasswordReset(email) {
      try {
        await awaitResponse(sendPasswordResetEmail(auth, email));
      } catch (error) {
        // The result must not reveal whether `email` has an account.
        if (!hasErrorKind(error, 'rejected') || error.reason !== 'auth/user-not-found') throw error;
      }
    },
    async reauthenticate(password) {
      const user = auth.currentUser;
      if (!user?.email) throw new ServiceError('denied', 'auth.currentUser is null or has no email');
      await awaitResponse(
        reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password)),
      );
    },
    signOut: () => signOut(auth),
  };
}
