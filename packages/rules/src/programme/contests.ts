import type { Gender } from '../model/entered';

export const CONTESTS = ['decathlon', 'heptathlon', 'indoor_heptathlon', 'indoor_pentathlon'] as const;
export type Contest = (typeof CONTESTS)[number];

export interface ContestPlan {
  name: string;
  /** The parts of each day, in order. */
  days: string[][];
}

export function contestPlan(contest: Contest, gender: Gender): ContestPlan {
  const isMen = gender === 'men';
  const highHurdles = isMen ? '110m Hurdles' : '100m Hurdles';
  switch (contest) {
    case 'decathlon':
      return {
        name: 'Decathlon',
        days: [
          ['100m', 'Long Jump', 'Shot Put', 'High Jump', '400m'],
          [highHurdles, 'Discus', 'Pole Vault', 'Javelin', '1500m'],
        ],
      };
    case 'heptathlon':
      return {
        name: 'Heptathlon',
        days: [
          [highHurdles, 'High Jump', 'Shot Put', '200m'],
          ['Long Jump', 'Javelin', '800m'],
        ],
      };
    case 'indoor_heptathlon':
      return {
        name: 'Heptathlon',
        days: [
          ['60m', 'Long Jump', 'Shot Put', 'High Jump'],
          ['60m Hurdles', 'Pole Vault', '1000m'],
        ],
      };
    case 'indoor_pentathlon':
      return {
        name: 'Pentathlon',
        days: [['60m Hurdles', 'High Jump', 'Shot Put', 'Long Jump', isMen ? '1000m' : '800m']],
      };
  }
}

export const USUAL_GENDER: Record<Contest, Gender> = {
  decathlon: 'men',
  heptathlon: 'women',
  indoor_heptathlon: 'men',
  indoor_pentathlon: 'women',
};
