import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifySchemaCompiler,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import * as v from 'valibot';

import { HttpError } from './errors';

type InferSchema<Schema> = Schema extends v.GenericSchema ? v.InferOutput<Schema> : unknown;

/** Types requests and replies from the Valibot schemas that the app also uses. */
export interface ValibotTypeProvider extends FastifyTypeProvider {
  readonly validator: InferSchema<this['schema']>;
  readonly serializer: InferSchema<this['schema']>;
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ValibotTypeProvider
>;

const MAX_MESSAGE_LENGTH = 200;

export const compileValidator: FastifySchemaCompiler<v.GenericSchema> =
  ({ schema, httpPart }) =>
  (input: unknown) => {
    const result = v.safeParse(schema, input, { abortEarly: true });
    if (result.success) return { value: result.output };

    const [issue] = result.issues;
    const field = v.getDotPath(issue) ?? httpPart;
    const cause = issue.input === undefined ? 'A value is required' : issue.message;
    const message = `${field}: ${cause}`.slice(0, MAX_MESSAGE_LENGTH);
    return { error: new HttpError(400, 'invalid_request', message) };
  };
