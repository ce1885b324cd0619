import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

/** A form that holds what was typed, and submits what the schema casts it to. */
export function useSchemaForm<Values extends FieldValues, Schema extends AnyObjectSchema>(
  schema: Schema,
  initial: Values,
): UseFormReturn<Values, unknown, InferType<Schema>> {
  return useForm({
    resolver: yupResolver(schema) as Resolver<Values, unknown, InferType<Schema>>,
    defaultValues: initial as DefaultValues<Values>,
    mode: 'onTouched',
  });
}
