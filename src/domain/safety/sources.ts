import type { Source } from '@/domain/coaching/types';

function createSource(
  authors: string,
  year: number | null,
  title: string,
  details: Partial<Pick<Source, 'doi' | 'isSecondary'>> = {},
): Source {
  return { authors, year, title, doi: null, isSecondary: false, ...details };
}

export const SAFETY_SOURCES = {
  ukGuideline: createSource(
    'UK Government and Sport and Recreation Alliance',
    2023,
    'UK Concussion Guidelines for Non-Elite (Grassroots) Sport',
    { isSecondary: true },
  ),
  englandRugby: createSource(
    'England Rugby',
    2023,
    'HEADCASE Graduated Return to Activity & Sport (GRAS) programme',
  ),
  irishRugby: createSource('Irish Rugby Football Union', null, 'Concussion Protocols'),
  newZealandRugby: createSource('New Zealand Rugby', null, 'RugbySmart: Recover and return'),
  regulation10: createSource('World Rugby', null, 'Regulation 10: Medical'),
  publicGuidance: createSource('World Rugby', null, 'Concussion Guidance for the General Public'),
  amsterdamConsensus: createSource(
    'Patricios JS, Schneider KJ, Dvorak J, et al.',
    2023,
    'Consensus statement on concussion in sport: the 6th International Conference on Concussion in Sport, Amsterdam, October 2022',
    { doi: '10.1136/bjsports-2023-106898', isSecondary: true },
  ),
  nhsWalesConcussion: createSource('NHS 111 Wales', null, 'Concussion'),
  nhsInformConcussion: createSource('NHS inform', null, 'Concussion'),
  firstAid: createSource('World Rugby', null, 'First Aid in Rugby'),
  backPain: createSource('NHS Norfolk and Waveney', null, 'Got Back Pain?'),
  chestPain: createSource('Health Service Executive', null, 'Chest pain'),
  kneeRedFlags: createSource('NHS Gloucestershire', null, 'Red flags for knee conditions'),
  febrileIllness: createSource('Dick NA, Diehl JJ', 2014, 'Febrile Illness in the Athlete', {
    doi: '10.1177/1941738113508373',
  }),
  norovirus: createSource('UK Health Security Agency', null, 'Guidance on norovirus', {
    isSecondary: true,
  }),
};
