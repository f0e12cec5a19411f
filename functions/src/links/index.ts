export { inviteSkater, removeLink, respondToInvitation, withdrawInvitation } from './linkCallables';
export { searchSkaters } from './searchSkaters';
