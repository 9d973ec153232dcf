import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { documentText } from '@/storage/document';

import { challenge, checkpoint, entries, records } from '../support/builders';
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

test('a Gauge link shows a failed read with its ways out, and Retry opens the Gauge', async ({
  trader,
  page,
}) => {
  await page.addInitScript(failOnce, 'getItem');
  await trader.launch({ stored: documentText(sceneRecords(['ok'])), path: '/challenge/ok' });
  await trader.sees('could not be read');
  await expect(trader.text('no longer exists')).toBeHidden();
  await expect(trader.button('Export unreadable data')).toBeVisible();
  await trader.tap('Retry');
  await trader.seesFigures({ 'room-today': '$764.50' });
});

test('a Gauge link into damaged data opens once a backup is restored there', async ({ trader }) => {
  const text = documentText(sceneRecords(['ok']));
  await trader.launch({ stored: text.slice(0, -40), path: '/challenge/ok' });
  await trader.sees('could not be read');
  await expect(trader.button('Delete unreadable data')).toBeHidden();
  await trader.restore(Buffer.from(text));
  await trader.seesFigures({ 'room-today': '$764.50' });
});

for (const path of ['/', '/settings']) {
  test(`text set aside earlier that blocks a restore can be deleted at ${path}`, async ({ trader, page }) => {
    // The browser holds two of these, and not three.
    const [earlier, broken] = ['a', 'b'].map((letter) => letter.repeat(1_800_000));
    await page.goto('/metadata.json');
    await page.evaluate(
      (text) => localStorage.setItem('challenge-tracker:document:unreadable:2027-01-01T00:00:00.000Z', text),
      earlier,
    );
    await trader.launch({ stored: broken, path });
    const backup = Buffer.from(documentText(sceneRecords(['ok'])));
    await trader.pickBackup(backup);
    await trader.answer('Replace all data');
    await trader.sees('Not saved');
    await trader.answer('Cancel');

    await expect(trader.button('Delete unreadable data')).toBeVisible();
    await trader.tap('Delete unreadable data');
    await trader.answer('Delete');
    await expect(trader.button('Delete unreadable data')).toBeHidden();
    await trader.restore(backup);
    const firstLetters = await page.evaluate(() => Object.values(localStorage).map((text) => text[0]));
    expect(firstLetters.sort()).toEqual(['b', '{']);
  });
}

test('the question before a restore counts the matches on both sides', async ({ trader }) => {
  const unmatched = records({ challenges: [challenge()] });
  const checkpoints = ['2027-01-05', '2027-01-06'].map((date) => checkpoint({ date }));
  await trader.launch({ stored: { ...unmatched, checkpoints }, path: '/settings' });
  await trader.pickBackup(Buffer.from(documentText(unmatched)));
  await trader.sees('It holds 1 challenge, 0 logged days, 0 matches and 0 ledger items');
  await trader.sees('now 1 challenge, 0 logged days, 2 matches and 0 ledger items');
  await trader.answer('Cancel');

  await trader.pickBackup(Buffer.from(documentText({ ...unmatched, checkpoints: checkpoints.slice(1) })));
  await trader.answer('Replace all data');
  await trader.sees('now holds 1 challenge, 0 logged days, 1 match and 0 ledger items');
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
