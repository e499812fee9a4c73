import {useEffect, useEffectEvent} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

/** Returns a form that starts again from `getInitialValues` each time its sheet opens. */
export function useSheetForm<Values extends FieldValues>(
  resolver: Resolver<Values>,
  isOpen: boolean,
  getInitialValues: () => NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  const form = useForm({resolver});
  const resetForm = useEffectEvent(() => form.reset(getInitialValues()));
  useEffect(() => {
    if (isOpen) {
      resetForm();
    }
  }, [isOpen]);
  return form;
}
