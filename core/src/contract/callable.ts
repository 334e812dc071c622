import type { z } from 'zod';

/** A callable's name with what it takes and gives. The app and the server both parse by it. */
export type Callable<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> = {
  name: string;
  input: Input;
  output: Output;
};

export function callable<Input extends z.ZodType, Output extends z.ZodType>(
  name: string,
  input: Input,
  output: Output,
): Callable<Input, Output> {
  return { name, input, output };
}
