import type { CoachingRule, Source } from '@/domain/coaching/types';

const selfReportReview: Source = {
  authors: 'Saw AE, Main LC, Gastin PB',
  year: 2016,
  title:
    'Monitoring the athlete training response: subjective self-reported measures trump commonly used objective measures: a systematic review',
  doi: '10.1136/bjsports-2015-094758',
  isSecondary: false,
};

const jumpMetaAnalysis: Source = {
  authors: 'Claudino JG, Cronin J, Mezêncio B, et al.',
  year: 2017,
  title: 'The countermovement jump to monitor neuromuscular status: A meta-analysis',
  doi: '10.1016/j.jsams.2016.08.011',
  isSecondary: false,
};

const matchResponseStudy: Source = {
  authors: 'West DJ, Finn CV, Cunningham DJ, et al.',
  year: 2014,
  title: 'Neuromuscular Function, Hormonal, and Mood Responses to a Professional Rugby Union Match',
  doi: '10.1519/JSC.0b013e318291b726',
  isSecondary: false,
};

const flightTimeAnalysis: Source = {
  authors: 'Linthorne NP',
  year: 2001,
  title: 'Analysis of standing vertical jumps using a force platform',
  doi: '10.1119/1.1397460',
  isSecondary: false,
};

export const readinessRules: CoachingRule[] = [
  { id: 'readiness.ratings', sources: [selfReportReview] },
  { id: 'readiness.baseline', sources: [] },
  { id: 'readiness.jump', sources: [jumpMetaAnalysis, matchResponseStudy, flightTimeAnalysis] },
  { id: 'readiness.amber', sources: [] },
  { id: 'readiness.red', sources: [] },
];
