// Each thing that the trader said can be found, corrected, deleted and undone.
import { AMOUNT, expect, test, TRADE } from './trader';

const FTMO = 'ftmo-2-step-100000-1';

test('a mistyped match is deleted without trace, also after a restart, and the next counts an open trade', async ({
  trader,
  page,
}) => {
  await trader.launch();
  await trader.createPreset('FTMO', ['2-Step', '100K', 'Phase 1']);
  await trader.log(-1200);
  await trader.match({ Balance: '93,800' });
  await trader.tap('Log −$6,200.00 for Tue 12 Jan');
  await trader.saveAndReturn();
  await trader.seesFigures({ status: 'Breached' });
  await trader.logAs('Since the match', -100);
  await trader.tap('Day history');
  await trader.swipe('· Matched', -120);
  await trader.answer('Delete');
  await trader.tap('Back');
  await trader.seesFigures({ 'room-today': '$3,700.00', status: 'OK' });
  await page.goto('/');
  await trader.text('FTMO').click();
  await trader.seesFigures({ 'room-today': '$3,700.00', status: 'OK' });

  await trader.returnAt('2027-01-13T13:00Z');
  await trader.match({ Balance: '98,700' });
  await trader.tap('More');
  await trader.fill({ 'Equity now': '94,800' });
  await trader.saveAndReturn();
  await trader.seesFigures({ 'room-today': '$1,100.00', status: 'Warning' });
});

test('each trade and match is listed with its time, corrected, deleted and undone', async ({ trader }) => {
  const lines = trader.button(/^\d\d:\d\d · /);
  await trader.openGauge(FTMO, '2027-01-12');
  await trader.log(-1200);
  await trader.seesDone('Saved −$1,200.00 for Tue 12 Jan');
  await trader.returnAt('2027-01-12T11:30-05:00');
  await trader.match({ Balance: '98800' });
  await trader.saveAndReturn();
  await trader.seesDone('Matched at $98,800.00');
  await trader.returnAt('2027-01-12T14:05-05:00');
  await trader.logAs('Since the match', -100);
  await trader.tap('Day history');
  const asLogged = [
    '10:00 · Total−$1,200.00Overtaken by a later match',
    '11:30 · Matched$98,800.00As logged',
    '14:05 · Trade−$100.00',
  ];
  await expect(lines).toHaveText(asLogged);
  const before = await trader.stored();

  async function undo(line, balance) {
    await trader.seesDone(line);
    await trader.sees(`Balance ${balance}`);
    await trader.tap('Undo');
    await expect(lines).toHaveText(asLogged);
    expect(await trader.stored()).toEqual(before);
  }

  await lines.nth(0).click();
  await trader.fill({ [AMOUNT]: '1000' });
  await trader.saveAndReturn();
  await undo('Saved −$1,000.00 for Tue 12 Jan', '$98,700.00');
  await lines.nth(1).click();
  await trader.fill({ Balance: '98750' });
  await trader.tap('Log −$1,250.00 for Tue 12 Jan');
  await trader.saveAndReturn();
  await undo('Matched at $98,750.00', '$98,650.00');
  await lines.nth(2).click();
  await trader.fill({ [TRADE]: '400' });
  await trader.saveAndReturn();
  await expect(lines.nth(2)).toHaveText('14:05 · Trade−$400.00');
  await undo('Saved −$400.00 for Tue 12 Jan', '$98,400.00');

  for (const [index, [line, balance]] of [
    ['Deleted −$1,200.00 from Tue 12 Jan', '$98,700.00'],
    ['Match deleted', '$98,700.00'],
    ['Deleted −$100.00 from Tue 12 Jan', '$98,800.00'],
  ].entries()) {
    await lines.nth(index).click();
    await trader.tap(/^Delete (amount|match)$/);
    await trader.answer('Delete');
    await expect(lines).toHaveCount(2);
    await undo(line, balance);
  }
});

test("“I didn't trade” shows with its dates, and can be deleted", async ({ trader }) => {
  await trader.openGauge(FTMO, '2027-01-05', ['300']);
  await trader.tap("I didn't trade");
  await trader.seesDone('No trades on 4 days');
  await trader.tap('Day history');
  await trader.sees('Wed 6 Jan to Mon 11 Jan');
  await trader.tap(/^Delete “I didn't trade”/);
  await trader.answer('Delete');
  await trader.seesDone("“I didn't trade” deleted");
  await trader.tap('Back');
  await trader.seesFigures({ status: 'Check', prompt: /4 days not logged/ });
});
