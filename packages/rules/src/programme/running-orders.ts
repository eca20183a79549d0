import type { Gender, Level } from '../model/entered';

export const PROGRAMMES = ['high_school_outdoor', 'college_outdoor', 'indoor', 'cross_country'] as const;
export type Programme = (typeof PROGRAMMES)[number];

export type DisciplineName = string | Record<Gender, string>;

export interface RunningOrder {
  /** Each race with the minutes that it takes for one gender. */
  races: [DisciplineName, number][];
  /** Field events run beside the races. */
  field: string[];
}

const HIGH_HURDLES = { women: '100m Hurdles', men: '110m Hurdles' };
const JUMPS_AND_SHOT = ['Long Jump', 'Shot Put', 'High Jump', 'Pole Vault', 'Triple Jump'];

export function runningOrder(programme: Programme, level: Level): RunningOrder {
  const isHighSchool = level === 'high_school';
  switch (programme) {
    case 'high_school_outdoor':
      return {
        races: [
          ['4x800m Relay', 15],
          [HIGH_HURDLES, 10],
          ['100m', 10],
          ['4x200m Relay', 10],
          ['1600m', 10],
          ['4x100m Relay', 10],
          ['400m', 10],
          ['300m Hurdles', 10],
          ['800m', 10],
          ['200m', 10],
          ['3200m', 15],
          ['4x400m Relay', 10],
        ],
        field: [...JUMPS_AND_SHOT, 'Discus'],
      };
    case 'college_outdoor':
      return {
        races: [
          ['3000m Steeplechase', 15],
          ['4x100m Relay', 10],
          ['1500m', 10],
          [HIGH_HURDLES, 10],
          ['400m', 10],
          ['100m', 10],
          ['800m', 10],
          ['400m Hurdles', 10],
          ['200m', 10],
          ['5000m', 25],
          ['10000m', 45],
          ['4x400m Relay', 10],
        ],
        field: ['Hammer', ...JUMPS_AND_SHOT, 'Javelin', 'Discus'],
      };
    case 'indoor':
      return isHighSchool
        ? {
            races: [
              ['4x800m Relay', 15],
              ['60m Hurdles', 10],
              ['60m', 10],
              ['1600m', 10],
              ['400m', 15],
              ['800m', 10],
              ['200m', 15],
              ['3200m', 15],
              ['4x400m Relay', 10],
            ],
            field: JUMPS_AND_SHOT,
          }
        : {
            races: [
              ['Mile', 10],
              ['60m Hurdles', 10],
              ['400m', 15],
              ['60m', 10],
              ['800m', 10],
              ['200m', 15],
              ['3000m', 15],
              ['5000m', 25],
              ['Distance Medley Relay', 15],
              ['4x400m Relay', 10],
            ],
            field: ['Weight Throw', ...JUMPS_AND_SHOT],
          };
    case 'cross_country':
      return {
        races: [[isHighSchool ? '5K' : { women: '6K', men: '8K' }, 45]],
        field: [],
      };
  }
}
