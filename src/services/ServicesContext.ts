import { createRequiredContext } from '../hooks/createRequiredContext';
import type { Services } from './types';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('Services');
