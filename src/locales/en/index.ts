import account from './account.json';
import auth from './auth.json';
import checkIn from './checkIn.json';
import coaching from './coaching.json';
import common from './common.json';
import exerciseDetail from './exerciseDetail.json';
import exercises from './exercises.json';
import fixtureImport from './fixtureImport.json';
import fixtures from './fixtures.json';
import matchWarmUp from './matchWarmUp.json';
import onboarding from './onboarding.json';
import progress from './progress.json';
import reminders from './reminders.json';
import safety from './safety.json';
import season from './season.json';
import session from './session.json';
import settings from './settings.json';
import subscription from './subscription.json';
import sync from './sync.json';
import teams from './teams.json';
import today from './today.json';
import ui from './ui.json';
import week from './week.json';
import planningReasons from './reasons/planning.json';
import programmeReasons from './reasons/programme.json';
import progressionReasons from './reasons/progression.json';
import readinessReasons from './reasons/readiness.json';
import safetyReasons from './reasons/safety.json';
import planningRules from './rules/planning.json';
import programmeRules from './rules/programme.json';
import progressionRules from './rules/progression.json';
import readinessRules from './rules/readiness.json';
import safetyRules from './rules/safety.json';

/** English text, one i18next namespace per feature. */
export const en = {
  account,
  auth,
  checkIn,
  coaching,
  common,
  exerciseDetail,
  exercises,
  fixtureImport,
  fixtures,
  matchWarmUp,
  onboarding,
  progress,
  reminders,
  safety,
  season,
  session,
  settings,
  subscription,
  sync,
  teams,
  today,
  ui,
  week,
  reasons: {
    planning: planningReasons,
    programme: programmeReasons,
    progression: progressionReasons,
    readiness: readinessReasons,
    safety: safetyReasons,
  },
  rules: {
    planning: planningRules,
    programme: programmeRules,
    progression: progressionRules,
    readiness: readinessRules,
    safety: safetyRules,
  },
};
