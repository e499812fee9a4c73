import type {ErrorRequestHandler} from 'express';
import {ValidationError} from 'yup';
import type {Logger} from '../coreDependencies';

/** A refusal that is sent as `{code, message}`. The app chooses its own wording by `code`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    if (error instanceof HttpError) {
      response.status(error.status).json({code: error.code, message: error.message});
    } else if (error instanceof ValidationError || error.status < 500) {
      // Express marks an unreadable body or URL with a 4xx status.
      response.status(error.status ?? 400).json({code: 'invalid-request', message: error.message});
    } else {
      logger.error('Request failed', {route: request.route?.path, stack: error.stack});
      response.status(500).json({code: 'internal', message: 'Internal error'});
    }
  };
}
