// The shape of firms.json. A test checks the file against it, so the app need not at each launch.
import * as z from 'zod';

import { currencyField, dateField } from '@/domain/fields';
import { planFields } from '@/domain/plan';

/** Dollars, or a percentage such as "5%". */
const figure = z.string().regex(/^\d+(\.\d{1,2})?%?$/);
const figureBySize = z.union([figure, z.record(z.string().regex(/^\d+$/), figure)]);
const accountSizes = z.array(z.int().positive()).min(1);

const terms = z.strictObject({
  sizes: accountSizes,
  /** The account that each phase trades, where that is not the size sold. */
  phaseSizes: accountSizes.nullable(),
  /** One for each phase. */
  targets: z.array(figure).min(1).max(3),
  maxDrawdown: figureBySize,
  drawdownType: planFields.drawdownType,
  /** How far above the account size the floor stops: dollars, or the target. */
  lockAboveSize: z
    .string()
    .regex(/^(\d+|target)$/)
    .nullable(),
  dailyLoss: figureBySize.nullable(),
  dailyBasis: planFields.dailyBasis,
  dailyAction: planFields.dailyAction.unwrap(),
  minDays: planFields.minDays,
  minDayProfit: figure.nullable(),
  consistencyPct: planFields.consistencyPct,
  consistencyBasis: planFields.consistencyBasis.unwrap(),
  touchBreaches: z.boolean(),
  timeLimitDays: planFields.timeLimitDays.unwrap(),
  inactivityDays: planFields.inactivityDays.unwrap(),
  rollover: planFields.rollover.unwrap(),
});

const slug = z.string().regex(/^[a-z0-9-]+$/);
const text = z.string().min(1);

export const firmSourceSchema = z.strictObject({
  id: slug,
  name: text,
  /** What traders call it, where the name is too long for a card. */
  shortName: text.optional(),
  /** Other names that the search should find it by. */
  aliases: z.array(text).optional(),
  market: z.enum(['futures', 'forex', 'crypto']),
  verifiedOn: dateField,
  evidence: text,
  site: z.url({ protocol: /^https$/ }),
  summary: text,
  notes: z.array(text),
  tradingDayDefinition: text.optional(),
  dailyStart: planFields.dailyStart.unwrap(),
  weekends: z.boolean(),
  dayCounting: planFields.dayCounting.unwrap(),
  holidays: planFields.holidays.unwrap(),
  /** Trades may stay open over the reset. */
  allowsOpenTrades: z.boolean(),
  /** What its platforms call a trailing floor. Some show only the distance to it. */
  floorNames: z
    .array(z.strictObject({ platform: text, name: text, isDistance: z.literal(true).optional() }))
    .optional(),
  /** Where it sells accounts in more than US dollars. */
  currencies: z.array(currencyField).optional(),
  terms: terms.partial(),
  programmes: z
    .array(terms.partial().extend({ id: slug, name: text, retired: z.literal(true).optional() }))
    .min(1),
});

export type Terms = z.infer<typeof terms>;
export type FirmSource = z.infer<typeof firmSourceSchema>;
