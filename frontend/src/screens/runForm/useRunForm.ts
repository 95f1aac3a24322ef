import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Performance } from '../../domain/records';
import {
  createEmptyRunFormValues,
  createRunFormValues,
  type RunEntry,
  type RunFormContext,
  type RunFormErrors,
  type RunFormValues,
  validateRunForm,
} from '../../domain/runForm';

export interface RunForm {
  context: RunFormContext;
  values: RunFormValues;
  /** Empty until the first submission, so that a half-typed run is not called wrong. */
  errors: RunFormErrors;
  performance: Performance | null;
  hasChanges: boolean;
  updateValues: (changes: Partial<RunFormValues>) => void;
  /** Returns the run, or shows the errors and returns null. */
  submit: () => RunEntry | null;
}

export function useRunForm(context: RunFormContext, storedRun?: RunEntry): RunForm {
  const [initialValues] = useState(() =>
    storedRun
      ? createRunFormValues(storedRun, context.units)
      : createEmptyRunFormValues(context.today),
  );
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { entry, performance, errors } = validateRunForm(values, {
    ...context,
    storedDate: storedRun?.localDate,
  });

  return {
    context,
    values,
    errors: isSubmitted ? errors : {},
    performance,
    hasChanges: JSON.stringify(values) !== JSON.stringify(initialValues),
    updateValues: (changes) => setValues((previous) => ({ ...previous, ...changes })),
    submit() {
      Keyboard.dismiss();
      setIsSubmitted(true);
      return entry;
    },
  };
}
