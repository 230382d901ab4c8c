import * as v from 'valibot';

export const ApiErrorSchema = v.object({ code: v.string(), message: v.string() });
export type ApiErrorBody = v.InferOutput<typeof ApiErrorSchema>;
