export { sendAppUpdate } from './sendAppUpdate';
export { sendPush } from './sendPush';
