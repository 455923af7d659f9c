import afterASlip from './bodies/afterASlip.js';
import afterPanic from './bodies/afterPanic.js';
import askingForHelp from './bodies/askingForHelp.js';
import awakeAtNight from './bodies/awakeAtNight.js';
import betterSleep from './bodies/betterSleep.js';
import boredom from './bodies/boredom.js';
import caffeine from './bodies/caffeine.js';
import cravingsReturn from './bodies/cravingsReturn.js';
import facingAvoidance from './bodies/facingAvoidance.js';
import firstWeek from './bodies/firstWeek.js';
import healthWorry from './bodies/healthWorry.js';
import howCravingsWork from './bodies/howCravingsWork.js';
import overthinking from './bodies/overthinking.js';
import panicExplained from './bodies/panicExplained.js';
import panicOrEmergency from './bodies/panicOrEmergency.js';
import planningForTriggers from './bodies/planningForTriggers.js';
import quittingAlcohol from './bodies/quittingAlcohol.js';
import quittingCannabis from './bodies/quittingCannabis.js';
import quittingGambling from './bodies/quittingGambling.js';
import quittingGaming from './bodies/quittingGaming.js';
import quittingPornography from './bodies/quittingPornography.js';
import quittingSmoking from './bodies/quittingSmoking.js';
import quittingSocialMedia from './bodies/quittingSocialMedia.js';
import quittingVaping from './bodies/quittingVaping.js';
import riskyWithdrawal from './bodies/riskyWithdrawal.js';
import stayingQuit from './bodies/stayingQuit.js';
import supportingSomeone from './bodies/supportingSomeone.js';
import whyBreathingHelps from './bodies/whyBreathingHelps.js';
import workStress from './bodies/workStress.js';

/**
 * The Markdown of each article, by id. Inline requires load this module at its first use.
 *
 * Bodies are ASCII, because one other character makes Hermes store the whole string as UTF-16. The
 * Markdown parser curls their quotes.
 */
export const ARTICLE_BODIES = {
  after_a_slip: afterASlip,
  after_panic: afterPanic,
  asking_for_help: askingForHelp,
  awake_at_night: awakeAtNight,
  better_sleep: betterSleep,
  boredom,
  caffeine,
  cravings_return: cravingsReturn,
  facing_avoidance: facingAvoidance,
  first_week: firstWeek,
  health_worry: healthWorry,
  how_cravings_work: howCravingsWork,
  overthinking,
  panic_explained: panicExplained,
  panic_or_emergency: panicOrEmergency,
  planning_for_triggers: planningForTriggers,
  quitting_alcohol: quittingAlcohol,
  quitting_cannabis: quittingCannabis,
  quitting_gambling: quittingGambling,
  quitting_gaming: quittingGaming,
  quitting_pornography: quittingPornography,
  quitting_smoking: quittingSmoking,
  quitting_social_media: quittingSocialMedia,
  quitting_vaping: quittingVaping,
  risky_withdrawal: riskyWithdrawal,
  staying_quit: stayingQuit,
  supporting_someone: supportingSomeone,
  why_breathing_helps: whyBreathingHelps,
  work_stress: workStress,
};
