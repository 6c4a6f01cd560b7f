import { errorSchema, type User } from '@field-guide/core';
import type { Route } from '@field-guide/core/api/route';
import type { FastifyReply, FastifyRequest, FastifySchema, RouteShorthandOptions } from 'fastify';
import * as z from 'zod';

import type { Context } from '../context';
import { runAsJob } from './jobs';
import { authenticate, reviewersOnly, type App } from './routing';

type Parsed<Declared, Part extends string> =
  Declared extends Record<Part, z.ZodType<infer Value>> ? Value : undefined;

/** What a handler is given: the declared parts of the request, parsed. */
interface Call<Declared extends Route> {
  user: Declared['access'] extends 'anyone' ? undefined : User;
  params: Parsed<Declared, 'params'>;
  query: Parsed<Declared, 'query'>;
  body: Parsed<Declared, 'body'>;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A file, or a 304, is sent through `reply`. */
type Result<Declared extends Route> =
  | (Declared['answer'] extends z.ZodType<infer Answer> ? Answer : FastifyReply)
  | (Declared extends { mayBeUnchanged: true } ? FastifyReply : never);

type ServerOptions = Pick<RouteShorthandOptions, 'bodyLimit' | 'compress' | 'config' | 'helmet'>;

/** Registers a declared route, with its access check, its schemas and its entry in the docs. */
export type Serve = <Declared extends Route>(
  route: Declared,
  handler: (call: Call<Declared>) => NoInfer<Result<Declared> | Promise<Result<Declared>>>,
  options?: ServerOptions,
) => void;

/** A group of routes. Each gets a scope of its own, so the plugins that it registers stay in it. */
export type Routes = (scope: { serve: Serve; app: App }, context: Context) => void | Promise<void>;

const bytesSchema = z.string().meta({ format: 'binary' });
const unchangedSchema = z.undefined().describe('Nothing changed');
const refusalSchema = errorSchema.omit({ current: true });

function schemaOf(route: Route): FastifySchema {
  const { answer, conflict } = route;
  return {
    tags: [route.topic],
    summary: route.summary,
    ...(route.access !== 'anyone' && { security: [{ token: [] }] }),
    ...(route.upload && { consumes: ['multipart/form-data'] }),
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: {
      200: answer === 'bytes' ? bytesSchema : answer,
      ...(route.mayBeUnchanged && { 304: unchangedSchema }),
      '4xx': conflict ? refusalSchema.extend({ current: conflict.optional() }) : refusalSchema,
    },
  };
}

function accessCheckOf({ access }: Route, context: Context) {
  return async (request: FastifyRequest, reply: FastifyReply) => {
    if (access === 'anyone') return;
    // Classes share devices, so nothing of one student's may stay in the browser's cache.
    reply.header('cache-control', 'no-store');
    authenticate(context, request);
    if (access === 'reviewer') await reviewersOnly(request);
  };
}

export function createServe(app: App, context: Context): Serve {
  return (route, handler, options) => {
    app.route({
      ...options,
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      onRequest: accessCheckOf(route, context),
      handler: (request, reply) => {
        const { user, params, query, body } = request;
        // Fastify has by now parsed each part with the route's schema.
        const handle = () =>
          handler({ user, params, query, body, request, reply } as Call<typeof route>);
        return route.slow && route.answer !== 'bytes'
          ? runAsJob(context, request, handle)
          : handle();
      },
    });
  };
}
