import account from './account.json';
import analytics from './analytics.json';
import answer from './answer.json';
import assessments from './assessments.json';
import auth from './auth.json';
import classes from './classes.json';
import common from './common.json';
import editor from './editor.json';
import errors from './errors.json';
import flags from './flags.json';
import goals from './goals.json';
import live from './live.json';
import mastery from './mastery.json';
import orgs from './orgs.json';
import progress from './progress.json';
import sharing from './sharing.json';
import standards from './standards.json';
import studentHome from './studentHome.json';

export const es = {
  account,
  analytics,
  answer,
  assessments,
  auth,
  classes,
  common,
  editor,
  errors,
  flags,
  goals,
  live,
  mastery,
  orgs,
  progress,
  sharing,
  standards,
  studentHome,
};
