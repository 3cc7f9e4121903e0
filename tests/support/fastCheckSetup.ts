import { configureGlobal } from 'fast-check';

// A fixed seed keeps property tests deterministic. Set SEED and PROPERTY_RUNS to explore other inputs.
configureGlobal({ seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.PROPERTY_RUNS ?? 100) });
