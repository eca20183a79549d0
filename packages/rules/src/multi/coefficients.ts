import type { Gender } from '../model/entered';

export type Coefficients = readonly [a: number, b: number, c: number];

/** The standard combined-events table, by discipline key. */
export const COEFFICIENTS: Record<Gender, ReadonlyMap<string, Coefficients>> = {
  men: new Map([
    ['60m', [58.015, 11.5, 1.81]],
    ['100m', [25.4347, 18, 1.81]],
    ['200m', [5.8425, 38, 1.81]],
    ['400m', [1.53775, 82, 1.81]],
    ['1000m', [0.08713, 305.5, 1.85]],
    ['1500m', [0.03768, 480, 1.85]],
    ['60m hurdles', [20.5173, 15.5, 1.92]],
    ['110m hurdles', [5.74352, 28.5, 1.92]],
    ['high jump', [0.8465, 75, 1.42]],
    ['pole vault', [0.2797, 100, 1.35]],
    ['long jump', [0.14354, 220, 1.4]],
    ['shot put', [51.39, 1.5, 1.05]],
    ['discus', [12.91, 4, 1.1]],
    ['javelin', [10.14, 7, 1.08]],
  ]),
  women: new Map([
    ['100m', [17.857, 21, 1.81]],
    ['200m', [4.99087, 42.5, 1.81]],
    ['400m', [1.34285, 91.7, 1.81]],
    ['800m', [0.11193, 254, 1.88]],
    ['1500m', [0.02883, 535, 1.88]],
    ['60m hurdles', [20.0479, 17, 1.835]],
    ['100m hurdles', [9.23076, 26.7, 1.835]],
    ['high jump', [1.84523, 75, 1.348]],
    ['pole vault', [0.44125, 100, 1.35]],
    ['long jump', [0.188807, 210, 1.41]],
    ['shot put', [56.0211, 1.5, 1.05]],
    ['discus', [12.3311, 3, 1.1]],
    ['javelin', [15.9803, 3.8, 1.04]],
  ]),
};
