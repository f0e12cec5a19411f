export { deleteScore } from './deleteScore';
export { saveScore } from './saveScore';
