import type { Socket } from 'node:net';

import { Refusal } from '@field-guide/core';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { invalid } from '../services/refusals';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL'];

function explain(error: FastifyError, request: FastifyRequest): Refusal | null {
  if (error instanceof Refusal) return error;
  const [problem] = error.validation ?? [];
  if (problem) {
    const isWholeBody = error.validationContext === 'body' && problem.instancePath.length <= 1;
    const isNoObject = isWholeBody && problem.keyword === 'invalid_type';
    return invalid(isNoObject ? 'The body must be a JSON object.' : problem.message!);
  }
  switch (error.code) {
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return invalid('The body is not valid JSON.');
    case 'FST_ERR_CTP_BODY_TOO_LARGE': {
      const megabytes = Math.round(request.routeOptions.bodyLimit / 1_000_000);
      return new Refusal(413, 'too_large', `This request can be at most ${megabytes} MB.`);
    }
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return new Refusal(415, 'invalid', 'The body has a Content-Type that this call cannot read.');
    case 'FST_ERR_MAX_PARAM_LENGTH':
      return new Refusal(414, 'too_large', 'The id or name in the address is too long.');
    case 'FST_ERR_BAD_URL':
      return invalid('The address is not a valid URL.');
  }
  const status = error.statusCode ?? 500;
  return status >= 400 && status < 500 ? new Refusal(status, 'invalid', error.message) : null;
}

function serverFault(error: FastifyError): Refusal {
  if (DISK_FULL_CODES.includes(error.code)) {
    const message = "The server's disk is full, so nothing was saved. Tell whoever runs it.";
    return new Refusal(507, 'disk_full', message);
  }
  if (error.code === 'SQLITE_BUSY') {
    return new Refusal(503, 'busy', 'The server is busy. Try again in a moment.');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');
}

export function errorHandler(context: Context) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    let refusal = explain(error, request);
    if (!refusal) {
      // The route's pattern, not the URL or the body, which can hold tokens and coordinates.
      context.print(`${request.method} ${request.routeOptions.url} failed: ${error.stack}`);
      refusal = serverFault(error);
    }
    const { status, code, message, current } = refusal;
    void reply.code(status).type('application/json').send({ code, message, current });
  };
}

export function unknownRoute(): never {
  throw new Refusal(404, 'not_found', 'There is nothing at this address.');
}

/** Answers a request that Node could not parse, and that so never reaches a route. */
export function answerBrokenRequest(error: ConnectionError, socket: Socket): void {
  if (!socket.writable) return void socket.destroy();
  const [status, code, message] = {
    HPE_HEADER_OVERFLOW: ['431 Too Large', 'too_large', 'The address or headers are too long.'],
    ERR_HTTP_REQUEST_TIMEOUT: ['408 Timeout', 'timeout', 'The request took too long to arrive.'],
  }[error.code] ?? ['400 Bad Request', 'invalid', 'The request is not valid HTTP.'];
  const body = JSON.stringify({ code, message });
  const headers = `Connection: close\r\nContent-Type: application/json\r\nContent-Length: ${body.length}`;
  socket.end(`HTTP/1.1 ${status}\r\n${headers}\r\n\r\n${body}`);
}
