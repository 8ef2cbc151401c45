import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import type { PaymentItemRequest } from '../../../domain/api';
import {
  formatAmountInput,
  getMaxKopecks,
  parseAmount,
  toApiAmount,
  validateAmount,
  type PaymentTarget,
} from '../../../domain/payments';
import { useFormatters } from '../../hooks/useFormatters';

interface AmountEntry {
  isSelected: boolean;
  text: string;
}

/** Holds only what the user changed, so that a refetch of the targets keeps the typed text. */
type EditsByKey = Record<string, AmountEntry>;

export interface AmountField extends AmountEntry {
  target: PaymentTarget;
  error?: string;
  update(change: Partial<AmountEntry>): void;
}

/** Includes the unpaid amount, so that an edit is dropped once the target has been paid. */
function getEditKey(target: PaymentTarget): string {
  return `${target.invoiceId}:${target.unpaidKopecks}`;
}

export function useAmountForm(targets: PaymentTarget[], onSubmit: (items: PaymentItemRequest[]) => void) {
  const { t } = useTranslation();
  const { language, formatKopecks } = useFormatters();

  function getEntry(edits: EditsByKey, target: PaymentTarget): AmountEntry {
    const text = target.unpaidKopecks ? formatAmountInput(target.unpaidKopecks, language) : '';
    return edits[getEditKey(target)] ?? { isSelected: true, text };
  }

  function listSelectedAmounts(edits: EditsByKey) {
    return targets
      .filter(target => getEntry(edits, target).isSelected)
      .map(target => ({ target, kopecks: parseAmount(getEntry(edits, target).text, language) }));
  }

  const formik = useFormik<EditsByKey>({
    initialValues: {},
    validate(edits) {
      const errors: Record<string, { text: string }> = {};
      for (const { target, kopecks } of listSelectedAmounts(edits)) {
        const error = validateAmount(kopecks, target);
        if (error) {
          const text = t(`checkout.amountErrors.${error}`, { amount: formatKopecks(getMaxKopecks(target)) });
          errors[getEditKey(target)] = { text };
        }
      }
      return errors;
    },
    async onSubmit(edits) {
      const amounts = listSelectedAmounts(edits);
      onSubmit(amounts.map(({ target, kopecks }) => ({ invoiceId: target.invoiceId, amount: toApiAmount(kopecks!) })));
    },
  });

  const fields = targets.map((target): AmountField => {
    const entry = getEntry(formik.values, target);
    return {
      ...entry,
      target,
      error: formik.submitCount > 0 ? formik.errors[getEditKey(target)]?.text : undefined,
      update: change => formik.setFieldValue(getEditKey(target), { ...entry, ...change }),
    };
  });

  return {
    fields,
    totalKopecks: listSelectedAmounts(formik.values).reduce((total, { kopecks }) => total + (kopecks ?? 0), 0),
    submit: formik.submitForm,
  };
}
