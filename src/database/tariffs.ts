import type { Tariff } from '../types/places';
import { defineTable, json, plain } from './table';

/** Read and written together with its place, by `places`. */
export const tariffsTable = defineTable<Tariff & { placeId: string }>(
  'tariffs',
  { placeId: plain, fromDay: plain, rates: json },
);
