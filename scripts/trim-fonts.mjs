// Cuts Onest down to its Latin letters, signs and currencies, which halves it. Run with `node scripts/trim-fonts.mjs`.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

const SOURCE = 'node_modules/@expo-google-fonts/onest';

const range = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));
const latin = range(0x20, 0x17f) + 'ȘșȚț' + range(0x2000, 0x22ff);
// The boldest weight sets only a screen's one big figure or outcome.
const hero = range(0x20, 0x7e) + '\u00a0·−€£č';
const WEIGHTS = { '400Regular': latin, '500Medium': latin, '600SemiBold': latin, '800ExtraBold': hero };

for (const [weight, characters] of Object.entries(WEIGHTS)) {
  const whole = readFileSync(`${SOURCE}/${weight}/Onest_${weight}.ttf`);
  writeFileSync(`assets/fonts/Onest_${weight}.ttf`, await subsetFont(whole, characters));
}
copyFileSync(`${SOURCE}/LICENSE_FONT`, 'assets/fonts/OFL.txt');
