import { z } from 'zod';

import { MAX_URL_LENGTH } from '../constants/limits';

const MAX_COORDINATE = 1e6;

export const idSchema = z.string().min(1).max(100);

export const colorSchema = z.string().regex(/^#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})$/i);

export const fractionSchema = z.number().min(0).max(1);

export const coordinateSchema = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);

export const lengthSchema = z.number().min(0).max(MAX_COORDINATE);

/** `assets/<name>`, where the name is one path segment. */
export const assetPathSchema = z.string().regex(/^assets\/(?!\.\.?$)[^/\\]{1,200}$/);

export const linkUrlSchema = z
  .string()
  .max(MAX_URL_LENGTH)
  .regex(/^(https?:\/\/|mailto:)\S+$/i);

// One loop instead of `z.array(z.number())`, which allocates per element: a page can hold
// 300,000 points.
export const pointListSchema = z.custom(
  (points) =>
    Array.isArray(points) &&
    points.length >= 2 &&
    points.length % 2 === 0 &&
    points.every(Number.isFinite),
  'Expected a non-empty array of x,y pairs',
);

export function createRangeSchema({ min, max }) {
  return z.number().min(min).max(max);
}
