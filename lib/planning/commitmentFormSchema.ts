import { z } from 'zod';

import { PRICE_MODES, type FormValues } from './commitmentForm';
import { splitTotalPrice, validateAmountText, type AmountError } from './money';
import type { Month } from './month';
import {
  MAX_COMMITMENT_NAME_LENGTH,
  MAX_INSTALLMENT_COUNT,
  MAX_NOTE_LENGTH,
  MIN_INSTALLMENT_COUNT,
} from './records';
import { normalizeName, normalizeText } from './text';

export type FormErrorCode =
  | AmountError
  | 'nameRequired'
  | 'nameTooLong'
  | 'noteTooLong'
  | 'countOutOfRange'
  | 'countBelowPaid'
  | 'numberOutOfRange'
  | 'totalTooSmall'
  | 'endBeforeStart';

export interface FormError {
  /** A key of `FormValues`, or `monthAmounts.<month>`. */
  path: string;
  code: FormErrorCode;
}

/** The numeric text fields, parsed. Each optional one belongs to a single commitment type. */
export interface FormNumbers {
  amountCents: number;
  /** Set only when a total price was entered. */
  remainderCents?: number;
  installmentCount?: number;
  firstInstallmentNo?: number;
  monthOverrides?: Record<Month, number | null>;
}

export interface FormConstraints {
  locale: string;
  /** Null when no installment has been marked paid. */
  highestPaidNo: number | null;
}

/** From the top of the screen down. */
const FIELD_ORDER: PropertyKey[] = [
  'amount',
  'name',
  'installmentCount',
  'firstInstallmentNo',
  'endMonth',
  'monthAmounts',
  'note',
];

/** Accepts `12x`, the usual way to write an installment count in Brazil. */
const INTEGER_PATTERN = /^\d+\s*[x×]?$/i;

const textSchema = z.object({
  name: z
    .string()
    .overwrite(normalizeName)
    .min(1, 'nameRequired')
    .refine((name) => [...name].length <= MAX_COMMITMENT_NAME_LENGTH, 'nameTooLong'),
  note: z
    .string()
    .overwrite(normalizeText)
    .refine((note) => [...note].length <= MAX_NOTE_LENGTH, 'noteTooLong'),
});

const periodSchema = z
  .object({ startMonth: z.string(), endMonth: z.string().nullable() })
  .refine(({ startMonth, endMonth }) => endMonth === null || endMonth >= startMonth, {
    path: ['endMonth'],
    error: 'endBeforeStart',
  });

const numberSchemasByLocale: Partial<Record<string, z.ZodType<FormNumbers>>> = {};

/** Returns null while a numeric field is invalid. */
export function parseFormNumbers(values: FormValues, locale: string): FormNumbers | null {
  return getNumberSchema(locale).safeParse(values).data ?? null;
}

/** Returns the errors in the order of their fields on screen. */
export function listFormErrors(
  values: FormValues,
  { locale, highestPaidNo }: FormConstraints,
): FormError[] {
  return [getNumberSchema(locale), textSchema, periodSchema]
    .flatMap((schema) => schema.safeParse({ ...values, highestPaidNo }).error?.issues ?? [])
    .sort(
      (first, second) => FIELD_ORDER.indexOf(first.path[0]) - FIELD_ORDER.indexOf(second.path[0]),
    )
    .map((issue) => ({ path: issue.path.join('.'), code: issue.message as FormErrorCode }));
}

/** Every keystroke parses the form, so each locale's schema is built once. */
function getNumberSchema(locale: string): z.ZodType<FormNumbers> {
  return (numberSchemasByLocale[locale] ??= createNumberSchema(locale));
}

function createNumberSchema(locale: string): z.ZodType<FormNumbers> {
  function parseAmount(text: string, minimumCents: 0 | 1, context: z.RefinementCtx): number {
    const { amountCents, error } = validateAmountText(text, locale, minimumCents);
    return error === null ? amountCents : rejectValue(context, error);
  }
  const amount = z.string().transform((text, context) => parseAmount(text, 1, context));
  const monthAmount = z
    .string()
    .transform((text, context) => (text.trim() === '' ? null : parseAmount(text, 0, context)));

  return z.discriminatedUnion('type', [
    z
      .object({ type: z.literal(['recurring', 'oneoff']), amount })
      .transform((fields) => ({ amountCents: fields.amount })),
    z
      .object({
        type: z.literal('variable'),
        amount,
        monthAmounts: z.record(z.string(), monthAmount),
      })
      .transform((fields) => ({ amountCents: fields.amount, monthOverrides: fields.monthAmounts })),
    z
      .object({
        type: z.literal('installment'),
        amount,
        priceMode: z.enum(PRICE_MODES),
        installmentCount: createInstallmentNoSchema(MIN_INSTALLMENT_COUNT, 'countOutOfRange'),
        firstInstallmentNo: createInstallmentNoSchema(1, 'numberOutOfRange'),
        highestPaidNo: z.number().nullish(),
      })
      .transform((fields, context) => {
        const { amount: amountCents, priceMode, installmentCount, firstInstallmentNo } = fields;
        if (installmentCount < (fields.highestPaidNo ?? 0)) {
          return rejectValue(context, 'countBelowPaid', ['installmentCount']);
        }
        if (firstInstallmentNo > installmentCount) {
          return rejectValue(context, 'numberOutOfRange', ['firstInstallmentNo']);
        }
        const price =
          priceMode === 'total' ? splitTotalPrice(amountCents, installmentCount) : { amountCents };
        if (!price) return rejectValue(context, 'totalTooSmall', ['amount']);
        return { ...price, installmentCount, firstInstallmentNo };
      }),
  ]);
}

function createInstallmentNoSchema(
  minimum: number,
  code: FormErrorCode,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(INTEGER_PATTERN, code)
    .transform((text) => Number.parseInt(text, 10))
    .pipe(z.number(code).min(minimum, code).max(MAX_INSTALLMENT_COUNT, code));
}

function rejectValue(context: z.RefinementCtx, code: FormErrorCode, path: string[] = []): never {
  context.addIssue({ code: 'custom', message: code, path });
  return z.NEVER;
}
