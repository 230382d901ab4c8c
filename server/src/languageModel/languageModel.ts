import type * as v from 'valibot';

export interface CompletionRequest<Reply> {
  /** Must describe the reply's fields, because some servers never show the schema to the model. */
  readonly instructions: string;
  readonly input: string;
  /** Keep it flat, with every field required: servers skip other JSON Schema keywords. */
  readonly replySchema: v.GenericSchema<Reply>;
}

/** Replies are untrusted: a caller verifies their content before using it. */
export interface LanguageModel {
  /** Rejects on a failure, a timeout or a reply that does not match `replySchema`. */
  requestCompletion<Reply>(request: CompletionRequest<Reply>): Promise<Reply>;
}
