// Runs every check, and then says which failed.
import { install } from './lib/install.mjs';
import { tryNpm } from './lib/run.mjs';

const CHECKS = [
  'format:check',
  'lint',
  'types',
  'knip',
  'test:core',
  'test:phone',
  'test:bundles',
  'test:e2e',
];

install();
const results = CHECKS.map((check) => {
  const start = Date.now();
  const passed = tryNpm(['run', check]);
  return { check, passed, seconds: Math.round((Date.now() - start) / 1000) };
});
for (const { check, passed, seconds } of results)
  console.log(`${passed ? 'passed' : 'FAILED'}  npm run ${check} (${seconds} s)`);
if (results.some(({ passed }) => !passed)) process.exit(1);
