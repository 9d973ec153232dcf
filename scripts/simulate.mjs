// Usage: npm run simulate -- [months] [first seed]
import { runBundled } from './runBundled.mjs';

runBundled('tests/simulation/report', `report(${process.argv.slice(2).map(Number)})`);
