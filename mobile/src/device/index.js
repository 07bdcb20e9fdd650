import { backButton } from './backButton';

export const device = { backButton };
