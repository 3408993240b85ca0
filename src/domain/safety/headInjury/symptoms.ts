/** Signs that need an ambulance. Sources: rule `safety.headInjurySigns`. */
export const EMERGENCY_SIGNS = [
  'drowsiness',
  'seizure',
  'severeHeadache',
  'repeatedVomiting',
  'neckPain',
  'limbWeakness',
  'visionProblems',
  'speechOrWalking',
  'growingConfusion',
  'earOrNoseFluid',
] as const;

/** Signs that need an emergency department, but not necessarily an ambulance. */
export const HOSPITAL_SIGNS = [
  'knockedOut',
  'vomited',
  'persistentHeadache',
  'memoryLoss',
  'behaviourChange',
  'alcoholOrDrugs',
  'medicalHistory',
] as const;

export const FIRST_DAY_ADVICE = ['stop', 'company', 'driving', 'rest', 'aspirin', 'delay'] as const;

export const DAILY_SYMPTOMS = [
  'headache',
  'dizziness',
  'nausea',
  'lightOrNoise',
  'fogginess',
  'concentration',
  'fatigue',
  'sleep',
  'mood',
  'notRight',
] as const;
