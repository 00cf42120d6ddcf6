import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 19690720, numRuns: 200 });
