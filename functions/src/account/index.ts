export { createProfile } from './createProfile';
export { deleteAccount } from './deleteAccount';
export { updateProfile } from './updateProfile';
