import { documentText } from '@/storage/document';

import { challenge, entries, records } from '../support/builders';
import { sceneRecords } from '../support/scenes';
import { expect, test } from './trader';

/** Makes the next call of a storage method throw. */
function failOnce(method) {
  const real = Storage.prototype[method];
  Storage.prototype[method] = function fail(key, ...rest) {
    if (key !== 'challenge-tracker:document') return real.call(this, key, ...rest);
    Storage.prototype[method] = real;
    throw new Error('Storage is unavailable');
  };
}

test('a failed write is shown, keeps the input and can be retried', async ({ trader, page }) => {
  await trader.launch({ stored: records({ challenges: [challenge()] }), path: '/challenge/a' });
  await trader.tap('Log day');
  await trader.enter(-300);
  await page.evaluate(failOnce, 'setItem');
  await trader.tap('Save');
  await trader.sees('Not saved');
  expect((await trader.stored()).entries).toEqual([]);
  await trader.answer('Retry');
  await trader.seesFigures({ 'room-today': '$1,700.00' });
});

test('a failed read shows an error, and Retry brings the data back', async ({ trader, page }) => {
  await page.addInitScript(failOnce, 'getItem');
  await trader.launch({ stored: documentText(sceneRecords(['ok'])) });
  await trader.sees('could not be read');
  await trader.sees('No challenges yet');
  await trader.tap('Retry');
  await trader.sees('$764.50');
});

test('unreadable data is overwritten only after a question, and is kept aside', async ({ trader, page }) => {
  const broken = '{"schemaVersion":1,"challenges":[{';
  await trader.launch({ stored: broken });
  await trader.tap('New challenge');
  await trader.tap('TopStep');
  await trader.choose('Trading Combine', '50K');
  await trader.tap('Save');
  await trader.answer('Cancel');
  expect(await trader.storedText()).toBe(broken);
  await trader.tap('Save');
  await trader.answer('Overwrite and save');
  await trader.seesFigures({ floor: '$48,000.00' });
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(broken);
});

test('a full store refuses a day, and still deletes', async ({ trader }) => {
  const days = entries(Array(5400).fill({ note: 'n'.repeat(200) }), { from: '2010-01-01' });
  await trader.launch({
    stored: records({ challenges: [challenge({ startDate: '2010-01-01' })], entries: days }),
    path: '/challenge/a',
  });
  await trader.tap('Log day');
  await trader.enter(10);
  await trader.tap('Save');
  await trader.sees('Export a backup in Settings, then delete old challenges');
  await trader.answer('OK');
  await trader.tap('Close');
  await trader.answer('Discard');
  await trader.tap('Delete');
  await trader.sees('leave your net too');
  await trader.answer('Delete');
  await trader.sees('No challenges yet');
});

for (const path of ['/challenge/gone', '/challenge/gone/log', '/firm/gone', '/nowhere']) {
  test(`${path} says that it is missing, with a way back`, async ({ trader }) => {
    await trader.launch({ stored: records(), path });
    await trader.sees('no longer exists');
    await trader.tap('Back to challenges');
    await trader.sees('No challenges yet');
  });
}

test.describe('an unexpected error', () => {
  test.use({ expectedErrors: /Provoked/ });

  test('shows a message and a way back', async ({ trader, page }) => {
    await trader.launch({ stored: sceneRecords(['ok']) });
    await trader.sees('$764.50');
    await page.evaluate(() => {
      // Only the Gauge asks for the hour, to say when the day resets.
      // eslint-disable-next-line no-extend-native -- the fault under test
      Date.prototype.getHours = () => {
        throw new Error('Provoked');
      };
    });
    await trader.text('TopStep').click();
    await trader.sees('Something went wrong');
    await trader.tap('Back to challenges');
    await trader.seesFigures({ 'net-total': '−$49.00' });
  });
});
