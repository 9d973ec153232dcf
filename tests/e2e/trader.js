// Drives the app as a trader does: by roles and visible words.
import { test as base, expect } from '@playwright/test';

import { documentText } from '@/storage/document';
import { DOCUMENT_KEY } from '@/storage/documentStorage';

import { entries, records } from '../support/builders';
import { NOW, presetChallenge } from '../support/scenes';

export { expect };

class Trader {
  constructor(page) {
    this.page = page;
  }

  /** `stored` is records or raw text, put in storage once, before the first launch. */
  async launch({ stored, path = '/', now = NOW } = {}) {
    await this.page.clock.install({ time: new Date(now) });
    if (stored) {
      const text = typeof stored === 'string' ? stored : documentText(stored);
      await this.page.goto('/metadata.json');
      await this.page.evaluate(([key, value]) => localStorage.setItem(key, value), [DOCUMENT_KEY, text]);
    }
    await this.page.goto(path);
    if (!stored?.settings) await this.tap('I understand');
  }

  /** Opens the Gauge of one preset challenge, with `days` logged from its start. */
  async openGauge(planId, startDate, days = [], { now, more, ...fields } = {}) {
    const challenges = [presetChallenge(planId, { startDate, ...fields })];
    await this.launch({
      stored: records({ challenges, entries: entries(days, { from: startDate }), ...more }),
      path: '/challenge/a',
      now,
    });
  }

  /** As when the app comes back to the foreground at another time. */
  async returnAt(time) {
    await this.page.clock.setSystemTime(new Date(time));
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  storedText = () => this.page.evaluate((key) => localStorage.getItem(key), DOCUMENT_KEY);
  stored = async () => JSON.parse(await this.storedText());
  amounts = async () =>
    Object.fromEntries((await this.stored()).entries.map(({ date, closedPnl }) => [date, closedPnl]));

  button = (name) => this.page.getByRole('button', { name, exact: true });
  option = (name) => this.page.getByRole('radio', { name, exact: true });
  question = (name) => this.page.getByRole('radiogroup', { name });
  field = (label) => this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  text = (words) => this.page.getByText(words).filter({ visible: true }).first();
  figure = (testId) => this.page.getByTestId(testId).filter({ visible: true });

  tap = (name) => this.button(name).click();
  answer = (name) => this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  reply = (question, name) => this.question(question).getByRole('radio', { name, exact: true }).click();
  openTab = (name) => this.page.getByRole('tab', { name }).click();
  sees = (words) => expect(this.text(words)).toBeVisible();
  seesDone = (line) => expect(this.figure('toast')).toHaveText(`${line}Undo`);

  async choose(...names) {
    for (const name of names) await this.option(name).click();
  }

  async fill(fields) {
    for (const [label, value] of Object.entries(fields)) await this.field(label).fill(value);
  }

  async seesFigures(figures) {
    for (const [testId, value] of Object.entries(figures))
      await expect(this.figure(testId)).toHaveText(value);
  }

  async swipe(words, distance) {
    await this.text(words).hover();
    const { y } = await this.text(words).boundingBox();
    await this.page.mouse.move(195, y);
    await this.page.mouse.down();
    await this.page.mouse.move(195 + distance, y, { steps: 10 });
    await this.page.mouse.up();
  }

  async saveAndReturn() {
    await this.tap('Save');
    await expect(this.button('Save')).toBeHidden();
  }

  async createPreset(firm, choices, fields = {}) {
    await this.tap('New challenge');
    await this.tap(firm);
    await this.choose(...choices);
    await this.fill(fields);
    await this.saveAndReturn();
  }

  async createCustom(drawdownType, fields) {
    await this.tap('New challenge');
    await this.tap('Custom');
    await this.choose(drawdownType, 'This phone, at midnight');
    await this.fill({
      'Firm name': 'Own rules',
      'Account size': '50000',
      'Max drawdown': '2000',
      'Profit target': '3000',
      ...fields,
    });
    await this.saveAndReturn();
  }

  async enter(amount, fields = {}) {
    await this.fill(fields);
    await this.choose(amount < 0 ? 'Loss' : 'Profit');
    await this.field(/, after fees$/).fill(String(Math.abs(amount)));
  }

  /** A challenge's first sheet may ask about overnight trades, and this trader holds none. */
  async openSheet(name) {
    await this.tap(name);
    await expect(this.button('Save')).toBeVisible();
    if (await this.question(OVERNIGHT).isVisible()) await this.reply(OVERNIGHT, 'No');
  }

  /** Where the sheet offers two days, this picks the later. */
  async openLog() {
    await this.openSheet('Log day');
    const days = this.question('Which day');
    if (await days.isVisible()) await days.getByRole('radio').last().click();
  }

  async match(fields, ...choices) {
    await this.openSheet('Match dashboard');
    await this.fill(fields);
    await this.choose(...choices);
  }

  /** One more amount for a day that has a record. */
  async logAs(kind, amount) {
    await this.openLog();
    await this.choose(kind);
    await this.enter(amount);
    await this.saveAndReturn();
  }

  async log(amount, fields) {
    await this.openLog();
    await this.enter(amount, fields);
    await this.saveAndReturn();
  }

  /** Day after day from `from`, in one sheet. A day is an amount, or an amount and its other fields. */
  async logDays(from, days) {
    await this.openLog();
    await this.fill({ Date: from });
    for (const [index, day] of days.entries()) {
      if (index > 0) {
        await this.tap('Save and add another');
        await expect(this.field(AMOUNT)).toHaveValue('');
      }
      await this.enter(...[day].flat());
    }
    await this.saveAndReturn();
  }

  async exportBackup() {
    const download = this.page.waitForEvent('download');
    await this.tap('Export backup');
    return (await download).path();
  }

  /** Takes a path or the file's bytes. */
  async pickBackup(file) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Restore backup');
    await (
      await chooser
    ).setFiles(
      typeof file === 'string'
        ? file
        : { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(file) },
    );
  }

  async restore(file) {
    await this.pickBackup(file);
    await this.answer('Replace all data');
    await this.answer('OK');
  }
}

/** Runs in the page: makes the next call of a storage method throw. */
export function failOnce(method) {
  const real = Storage.prototype[method];
  Storage.prototype[method] = function fail(key, ...rest) {
    if (key !== 'challenge-tracker:document') return real.call(this, key, ...rest);
    Storage.prototype[method] = real;
    throw new Error('Storage is unavailable');
  };
}

export const AMOUNT = "Whole day's total, after fees";
export const TRADE = 'This trade, after fees';
export const OVERNIGHT = 'Do you hold trades overnight?';

/** Every test also fails on a console error, and on a request to any other host. */
export const test = base.extend({
  expectedErrors: [null, { option: true }],
  trader: async ({ page, baseURL, expectedErrors }, run) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on(
      'console',
      (message) => message.type() === 'error' && faults.push(`${message.text()} ${message.location().url}`),
    );
    page.on(
      'request',
      (request) =>
        request
          .url()
          .replace(/^blob:/, '')
          .startsWith(baseURL) || faults.push(request.url()),
    );
    await run(new Trader(page));
    expect(faults.filter((fault) => !expectedErrors?.test(fault))).toEqual([]);
  },
});
