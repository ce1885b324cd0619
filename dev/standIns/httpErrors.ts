import type { ErrorRequestHandler } from 'express';
import { ValidationError } from 'yup';

/** Shaped like the errors of Express's own middleware. */
export const httpError = (status: number, message: string): Error =>
  Object.assign(new Error(message), { status });

export const answerErrors: ErrorRequestHandler = (error, _request, response, next) => {
  const status = ValidationError.isError(error) ? 400 : error.status;
  if (!status || response.headersSent) next(error);
  else response.status(status).type('json').json({ error: error.message });
};
