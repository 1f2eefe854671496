import { zodResolver } from '@hookform/resolvers/zod';
import {
  type ComponentProps,
  createContext,
  useContext,
  useEffect,
  useState,
} from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, type ApiErrorCode } from '../../../domain/apiError';
import { Sheet } from '../../components';
import { useErrorMessage } from '../../hooks/useErrorMessage';

export const SERVER_ERROR_TYPE = 'server';

const SetIsDirtyContext = createContext<(isDirty: boolean) => void>(() => {});

/** A Sheet that asks before discarding the input of its child's `useSheetForm`. */
export function FormSheet({
  children,
  ...sheetProps
}: ComponentProps<typeof Sheet>) {
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet hasUnsavedInput={isDirty} {...sheetProps}>
      <SetIsDirtyContext value={setIsDirty}>{children}</SetIsDirtyContext>
    </Sheet>
  );
}

interface SheetFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  saveValues(values: NoInfer<Values>): Promise<void>;
  /** The field beside which each refusal appears. Any other failure is `saveError`. */
  errorFields?: Partial<Record<ApiErrorCode, Path<NoInfer<Values>>>>;
}

export function useSheetForm<Values extends FieldValues>({
  schema,
  defaultValues,
  saveValues,
  errorFields,
}: SheetFormOptions<Values>) {
  const getErrorMessage = useErrorMessage();
  const setIsDirty = useContext(SetIsDirtyContext);
  const { control, formState, handleSubmit, setError, setFocus } =
    useForm<Values>({
      resolver: zodResolver(schema),
      defaultValues,
    });
  const { errors, isDirty, isSubmitting } = formState;
  useEffect(() => setIsDirty(isDirty), [isDirty, setIsDirty]);

  async function saveOrShowError(values: Values) {
    try {
      await saveValues(values);
    } catch (error) {
      const field = error instanceof ApiError && errorFields?.[error.code];
      setError(field || 'root', {
        type: SERVER_ERROR_TYPE,
        message: getErrorMessage(error),
      });
    }
  }

  function submitForm() {
    if (!isSubmitting) {
      void handleSubmit(saveOrShowError)();
    }
  }

  return {
    control,
    isSubmitting,
    saveError: errors.root?.message,
    setFocus,
    submitForm,
  };
}
