export { saveCoachDrill } from './saveCoachDrill';
