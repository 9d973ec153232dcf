import { zoneReading } from './zones';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['1/5/2027, 24:30', '00:30'],
  ['1/5/2027, 17:05', '17:05'],
  ['1/5/2027, 12:30 AM', '00:30'],
  ['1/5/2027, 11:59 AM', '11:59'],
  ['1/5/2027, 12:00 PM', '12:00'],
  ['1/5/2027 at 5:05\u202fPM', '17:05'],
])("a phone's Intl that writes %s means %s", (text, time) => {
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue({ format: () => text });
  expect(zoneReading(`A zone for ${text}`, 0)).toBe(Date.parse(`2027-01-05T${time}Z`));
});
