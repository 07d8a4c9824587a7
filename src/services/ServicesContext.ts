import { createRequiredContext } from '../utils/createRequiredContext';
import type { Services } from './types';

export const [ServicesProvider, useServices] =
  createRequiredContext<Services>('Services');
