import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { stringify } from 'lossless-json';

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Writes a bigint as a bare number, as the service does with its ids. */
export const json = (body: object, status = 200) =>
  new Response(stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });

export const refusal = (status: ContentfulStatusCode, error: string) =>
  new HTTPException(status, {
    res: json({ response: null, error, error_description: '' }, status),
  });
