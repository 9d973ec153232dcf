// What becomes of the data when the database fails. Android has a spare copy in a file, and iOS has none.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { changeSettings, restoreFrom } from '@/state/changes';
import { createStore } from '@/state/store';
import { device } from '@/storage/device';
import { documentText } from '@/storage/document';
import { createDocumentStorage, DOCUMENT_KEY } from '@/storage/documentStorage';

import { entry, plan, putTotal, records } from '../support/builders';
import { disk, find, launch, seesFigure, stored, tap, upToDate } from './phone';

const SPARE = 'file:///files/document-copy.json';
const NOTICE = /spare copy/;

const UNTRADED = records({ challenges: [upToDate({ rules: plan({ dailyLoss: '1000' }) })] });
const lose = (amount) => putTotal(entry({ date: '2027-01-12', closedPnl: `-${amount}` }));
const setThreshold = changeSettings({ warningPct: 30 });
const STALE = documentText(UNTRADED);
const LATEST = documentText(lose(900)(UNTRADED));
const CUT_SHORT = LATEST.slice(0, -40);
const NEWER = JSON.stringify({ ...JSON.parse(LATEST), schemaVersion: 99 });

const answer = AsyncStorage.getItem.getMockImplementation();
const refuse = (key) => (key === DOCUMENT_KEY ? Promise.reject(new Error('disk I/O error')) : answer(key));
const failReads = () => AsyncStorage.getItem.mockImplementation(refuse);
const mendReads = () => AsyncStorage.getItem.mockImplementation(answer);
const wait = () => act(() => jest.advanceTimersByTimeAsync(1000));
const bothCopies = async () => [await answer(DOCUMENT_KEY), disk.get(SPARE)];

async function seed(document, spare) {
  if (document) await AsyncStorage.setItem(DOCUMENT_KEY, document);
  if (spare) disk.set(SPARE, spare);
}

/** A launch without the screens. The process before it is killed, with its timers. */
async function openStore() {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const store = createStore(createDocumentStorage(device, () => new Date()));
  await store.load();
  return store;
}

afterEach(mendReads);

test.each([
  ['is gone', () => AsyncStorage.clear(), 'No challenges yet'],
  ['throws', failReads, /did not answer/],
  ['gives text that is cut short', () => seed(CUT_SHORT), /It is damaged/],
  ['gives one bad record', () => seed(LATEST.replace('-900', '-9O0')), /Logged day 1/],
])('when the database %s, Android alone opens a spare copy, and says so', async (_, breakDatabase, onIos) => {
  await seed(STALE);
  await (await openStore()).save(lose(900));
  await wait();
  await breakDatabase();
  await launch('/');
  if (Platform.OS === 'android') {
    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
    expect(screen.getByText('$100.00')).toBeOnTheScreen();
  } else {
    await tap('I understand');
    expect(await screen.findByText(onIos)).toBeOnTheScreen();
    expect(disk.size).toBe(0);
  }
});

test('with no sound copy, a Gauge link shows the ways out, and Retry opens the Gauge', async () => {
  await seed(LATEST);
  failReads();
  await launch('/challenge/a');
  await tap('I understand');
  expect(await find('Restore backup')).toBeOnTheScreen();
  mendReads();
  await tap('Retry');
  await seesFigure('room-today', '$100.00');
});

if (Platform.OS === 'android') {
  test('a read that throws only once opens the database, not a stale spare', async () => {
    await seed(LATEST, STALE);
    AsyncStorage.getItem.mockImplementationOnce(refuse);
    await launch('/');
    expect(await screen.findByText('$100.00')).toBeOnTheScreen();
    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('after a kill between a save and its copy, the next launch makes the copy', async () => {
    await seed(STALE, STALE);
    await (await openStore()).save(lose(900));
    await openStore();
    expect(await bothCopies()).toEqual([LATEST, STALE]);
    await wait();
    expect(await bothCopies()).toEqual([LATEST, LATEST]);
  });

  test.each([
    ['missing', undefined],
    ['damaged', CUT_SHORT],
  ])('a good read mends a %s spare', async (_, spare) => {
    await seed(LATEST, spare);
    await openStore();
    await wait();
    expect(await bothCopies()).toEqual([LATEST, LATEST]);
  });

  test('an open spare writes nothing until a save, which sets the damaged text aside', async () => {
    await seed(CUT_SHORT, LATEST);
    const store = await openStore();
    await store.remember(changeSettings({ unlocked: true }));
    await wait();
    expect(await bothCopies()).toEqual([CUT_SHORT, LATEST]);
    expect(store.snapshot().isSpare).toBe(true);

    expect(await store.save(setThreshold)).toBe('saved');
    await wait();
    expect(await stored()).toMatchObject({ entries: [{ closedPnl: '-900' }], settings: { unlocked: true } });
    expect(JSON.parse(disk.get(SPARE))).toEqual(await stored());
    expect(await store.unreadableTexts()).toEqual([CUT_SHORT]);
    expect(store.snapshot().isSpare).toBeFalsy();
  });

  describe('with the spare open because the database does not answer', () => {
    let store;
    beforeEach(async () => {
      await seed(LATEST, STALE);
      failReads();
      store = await openStore();
    });

    test('a save asks before it replaces what may be sound, and then builds on the spare', async () => {
      expect(await store.save(lose(50))).toBe('unreadable');
      await wait();
      expect(await bothCopies()).toEqual([LATEST, STALE]);
      expect(await store.save(lose(50), { overwriteUnreadable: true })).toBe('saved');
      expect(await answer(DOCUMENT_KEY)).toBe(documentText(lose(50)(UNTRADED)));
    });

    test.each([
      ['a save', lose(50), {}],
      ['a restore', restoreFrom(records()), { replacesAll: true, overwriteUnreadable: true }],
    ])('%s shows later data that has come back, and replaces none of it', async (_, change, options) => {
      mendReads();
      expect(await store.save(change, options)).toBe('recovered');
      expect(JSON.parse(documentText(store.snapshot().records))).toEqual(JSON.parse(LATEST));
      await wait();
      expect(await bothCopies()).toEqual([LATEST, LATEST]);
    });

    test('a save goes through if what comes back is the same', async () => {
      await seed(STALE);
      mendReads();
      expect(await store.save(lose(50))).toBe('saved');
    });

    test('agreeing to build on the spare is not agreeing to start afresh', async () => {
      disk.set(SPARE, CUT_SHORT);
      expect(await store.save(setThreshold, { overwriteUnreadable: true })).toBe('unreadable');
      expect(await answer(DOCUMENT_KEY)).toBe(LATEST);
    });
  });

  test('a backup can be restored over an open spare', async () => {
    await seed(null, STALE);
    const store = await openStore();
    expect(await store.save(restoreFrom(lose(900)(UNTRADED)), { replacesAll: true })).toBe('saved');
    await wait();
    expect(await bothCopies()).toEqual([LATEST, LATEST]);
  });

  test.each([
    ['a newer document beside an older spare', NEWER, STALE, /newer version/],
    ['a newer spare alone', null, NEWER, /newer version/],
    ['a damaged spare alone', null, CUT_SHORT, /damaged/],
    ['two damaged copies', CUT_SHORT, STALE.slice(0, -1), /damaged/],
  ])('%s: nothing opens, and an overwrite keeps every text', async (_, document, spare, cause) => {
    await seed(document, spare);
    const store = await openStore();
    expect(store.snapshot().readProblem).toMatch(cause);
    expect(await store.save(setThreshold)).toBe('unreadable');
    await wait();
    expect(await bothCopies()).toEqual([document, spare]);

    expect(await store.save(setThreshold, { overwriteUnreadable: true })).toBe('saved');
    expect(await store.unreadableTexts()).toEqual([document, spare].filter(Boolean));
  });
}
