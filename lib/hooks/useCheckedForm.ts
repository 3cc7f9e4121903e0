import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReset } from 'react-hook-form';
import type { z } from 'zod';
import { Refusal } from '@/core/refusal';
import { describeFailure } from '../api/client';

/** A form checked by its contract. A refusal goes under its field, and what was typed stays. */
export function useCheckedForm<Typed extends FieldValues, Checked extends FieldValues>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: DefaultValues<Typed>,
  onValid: (values: Checked, resetForm: UseFormReset<Typed>) => Promise<unknown>,
) {
  const form = useForm<Typed, unknown, Checked>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting, isDirty, isSubmitSuccessful } = form.formState;

  const send = form.handleSubmit((values) =>
    onValid(values, form.reset).catch((error: unknown) => {
      const fields = Object.entries((error instanceof Refusal && error.fields) || {}).filter(
        ([name]) => name in values,
      );
      for (const [name, message] of fields) form.setError(name as Path<Typed>, { message });
      if (fields.length === 0) form.setError('root', { message: describeFailure(error) });
    }),
  );

  return {
    form,
    control: form.control,
    submit: () => void (isSubmitting || send()),
    isBusy: isSubmitting,
    isDirty,
    isDone: isSubmitSuccessful,
    failure: errors.root?.message,
    hasFieldErrors: Object.keys(errors).some((name) => name !== 'root'),
  };
}
