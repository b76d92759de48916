import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod/v3';

/** Calls createSchema at each validation, so that a form opens without building its schema. */
export function createLazyResolver<Values extends FieldValues, Output>(
  createSchema: () => z.ZodType<Output, z.ZodTypeDef, Values>,
): Resolver<Values, unknown, Output> {
  return (...args) => zodResolver(createSchema())(...args);
}
