import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { documentText } from '@/storage/document';

import { challenge, entries, records } from '../support/builders';
import { sceneRecords } from '../support/scenes';
import { expect, failOnce, test } from './trader';

test('a failed write is shown, keeps the input and can be retried', async ({ trader, page }) => {
  await trader.launch({ stored: records({ challenges: [challenge()] }), path: '/challenge/a' });
  await trader.openLog();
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
  await expect(trader.text('No challenges yet')).toBeHidden();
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

test('one bad record: the text is exported, repaired, restored, and its copy deleted', async ({
  trader,
  page,
}) => {
  const broken = documentText(sceneRecords(['ok'])).replace('"640"', '"640.005"');
  await trader.launch({ stored: broken });
  await trader.sees('Logged day 1, result (640.005)');
  const download = page.waitForEvent('download');
  await trader.tap('Export unreadable data');
  const [text] = Object.values(unzipSync(readFileSync(await (await download).path()))).map((bytes) =>
    strFromU8(bytes),
  );
  expect(text).toBe(broken);

  await trader.restore(Buffer.from(text.replace('640.005', '640')));
  await trader.sees('$764.50');
  await trader.openTab('Settings');
  await expect(trader.button('Export unreadable data')).toBeVisible();
  await trader.tap('Delete unreadable data');
  await trader.answer('Delete');
  await expect(trader.button('Export unreadable data')).toBeHidden();
  expect(await page.evaluate(() => Object.values(localStorage))).not.toContain(broken);
});

test("a second tab follows the first one's days, and does not erase them", async ({ trader, context }) => {
  await trader.openGauge('topstep-combine-daily-limit-50000-1', '2027-01-12');
  const second = new trader.constructor(await context.newPage());
  await second.page.goto('/challenge/a');
  await second.seesFigures({ 'room-today': '$1,000.00' });
  await trader.log(-900);
  await second.seesFigures({ 'room-today': '$100.00' });
  await second.tap('Mark failed');
  await trader.seesFigures({ outcome: 'Failed' });
  expect(await trader.amounts()).toEqual({ '2027-01-12': '-900' });
});

test('a full store refuses a day, and still marks, archives and deletes', async ({ trader }) => {
  const days = entries(Array(5000).fill({ note: 'n'.repeat(200) }), { from: '2010-01-01' });
  await trader.launch({
    stored: records({ challenges: [challenge({ startDate: '2010-01-01' })], entries: days }),
    path: '/challenge/a',
  });
  await trader.openLog();
  await trader.enter(10);
  await trader.tap('Save');
  await trader.sees('Export a backup in Settings, then delete old challenges');
  await trader.answer('OK');
  await trader.tap('Close');
  await trader.answer('Discard');
  await trader.tap('Mark failed');
  await trader.tap('Archive');
  await trader.seesFigures({ outcome: 'Failed · Archived' });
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
      Date.prototype.getUTCHours = () => {
        throw new Error('Provoked');
      };
    });
    await trader.text('TopStep').click();
    await trader.sees('Something went wrong');
    await trader.tap('Back to challenges');
    await trader.seesFigures({ 'net-total': '−$49.00' });
  });
});
