export { useExclusiveAction } from './guards';
