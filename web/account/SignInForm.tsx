import {useMutation} from '@tanstack/react-query';
import type {InputHTMLAttributes, ReactElement} from 'react';
import {useForm, type Path, type Resolver} from 'react-hook-form';
import {describeSignInError} from '@/entities/account/model/describeSignInError';
import {ErrorBanner} from '@/entities/account/ui/ErrorBanner';
import {Text} from '@/shared/ui/Text';

type Values<Name extends string> = Record<Name, string>;

interface Field<Name> extends Pick<
  InputHTMLAttributes<unknown>,
  'type' | 'autoComplete' | 'inputMode'
> {
  name: Name;
  label: string;
}

interface SignInFormProps<Name extends string> {
  resolver: Resolver<Values<Name>>;
  fields: readonly Field<Path<Values<Name>>>[];
  submitLabel: string;
  onSubmit: (values: Values<Name>) => Promise<unknown>;
}

/** A native form, so that password managers and the Enter key work. */
export function SignInForm<Name extends string>(props: SignInFormProps<Name>): ReactElement {
  const {resolver, fields, submitLabel, onSubmit} = props;
  const {register, handleSubmit, getFieldState, formState} = useForm({resolver});
  const {mutate, error, isPending} = useMutation({mutationFn: onSubmit, gcTime: 0});
  return (
    <form
      noValidate
      onSubmit={handleSubmit(values => mutate(values))}
      className="flex flex-col gap-4">
      {fields.map(({name, label, ...attributes}) => {
        const message = getFieldState(name, formState).error?.message;
        return (
          <div key={name} className="flex flex-col gap-1.5">
            <label className="flex flex-col gap-1.5">
              <Text variant="label">{label}</Text>
              <input
                {...attributes}
                {...register(name)}
                aria-invalid={message !== undefined}
                className="min-h-12 w-full rounded-input border border-foregroundMuted/60 bg-card px-3 text-row text-foreground aria-[invalid=true]:border-destructive"
              />
            </label>
            {message && (
              <Text variant="caption" color="destructive" role="alert">
                {message}
              </Text>
            )}
          </div>
        );
      })}
      <ErrorBanner message={error && describeSignInError(error)} />
      <button
        type="submit"
        disabled={isPending}
        className="min-h-[52px] rounded-button bg-primaryAction px-4 text-row font-bold text-onPrimaryAction active:opacity-70 disabled:opacity-60">
        {isPending ? 'One moment…' : submitLabel}
      </button>
    </form>
  );
}
