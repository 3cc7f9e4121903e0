import type { z } from 'zod';

export const API_PREFIX = '/api';

/** One HTTP call, as the server serves it, the app makes it and the OpenAPI document lists it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** A bearer token is needed unless the route is public or its address is signed. */
  access?: 'public' | 'signed';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The text parts of a multipart body, whose file is in a part named `file`. */
  form?: z.ZodObject;
  /** Absent when the reply is a file. */
  reply?: z.ZodType;
  /** Answers 201 when it made something new. */
  creates?: true;
}

type Part = 'params' | 'query' | 'body';

/** What a caller gives. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };
/** The same, once validated. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };
export type RouteReply<R extends Route> = R extends { reply: infer Reply } ? z.output<Reply> : unknown;
