import type { UseMutationResult } from '@tanstack/react-query';

export type Mutation<Variables = void, Result = unknown> = UseMutationResult<
  Result,
  Error,
  Variables
>;
