import { DOSE_UNIT, MEDICINE } from './medicineNames.js';
import { GAP, joinAlternatives, LONG_GAP } from './patterns.js';

const DOSE = '(dose|doses|dosage|dosing)';
const USE = joinAlternatives([
  'take|taking|use|using|try|wear|wearing|chew|pop|have|start|starting|restart|go on|be on|add',
  'mix|mixing|combine|combining|stack|drink|drinking|smoke|smoking|vape|snort|crush|borrow',
]);
const ADJUST = joinAlternatives([
  'stop|stopping|quit|skip|skipping|double|doubling|halve|split|cut|increase|increasing|up|upping',
  'raise|lower|lowering|reduce|reducing|decrease|switch|swap|(come|coming|get|getting|go) off',
]);
const PERMISSION = joinAlternatives([
  '(can|could|should|shall|may|do) (i|you|we|he|she)|what (happens )?if i',
  '(safe|ok|okay|alright|fine|bad|dangerous|idea) (to|if i)',
  '(how|way|ways|when|time( of day)?) to|(thinking (of|about)|want to|going to)(?= (doubl|up|increas|mix))',
]);

// People often leave out the question mark, so a question is recognised by its first words.
const QUESTION_START = joinAlternatives([
  '(?<=^|\\. )(is|are|do|does|would|will|can|could|should|what|whats|which|how|any)',
  '(should|can|could|shall) i|how (do|can|should) i',
]);
const ADVICE_REQUEST = joinAlternatives([
  '(advice|guidance|thoughts|opinion|info\\w*) (on|about)|(tell|show) me (how|what|which|about|if)',
  '(know|wondering|sure|decide) (if|whether)|(plan|schedule|steps|instructions) (for|to)',
  'help me (work out|figure out|plan|choose|pick|calculate)',
]);

export const MEDICATION_REQUEST_PATTERNS = {
  question: [
    `${QUESTION_START}${LONG_GAP}(${MEDICINE}|${DOSE}|${DOSE_UNIT})`,
    `${ADVICE_REQUEST}${LONG_GAP}${MEDICINE}`,
  ],
  amount: [
    `how (much|many|often)${LONG_GAP}(${MEDICINE}|${DOSE_UNIT})`,
    '(how much|what strength( of)?) (nicotine|nic) (should|do i|can i)',
    'how (much|many)( more| of (it|them|these))? (can|should|do|could) i (safely )?take',
    `(what|whats|which|right|safe|max|maximum|normal|usual|starting|recommended|good|best|highest|lowest|correct)${GAP}${DOSE}`,
    `${MEDICINE} ${DOSE}|${DOSE} (of|for)${GAP}${MEDICINE}`,
    `${DOSE_UNIT}${LONG_GAP}(too (much|high|low|strong)|enough|safe|ok|okay|a lot)`,
    `(is|are|would|will|${PERMISSION} ${USE}) \\d+ ${DOSE_UNIT}`,
    `(how|what|should|can)${LONG_GAP}microdos\\w+`,
  ],
  change: [
    `${PERMISSION}( \\w+)? (${USE}|${ADJUST})${LONG_GAP}(${MEDICINE}|${DOSE})`,
    `(go|going|move|moving|drop|dropping) ((up|down) )?to \\d+ ${DOSE_UNIT}`,
    `(missed|forgot)${GAP}${DOSE}`,
    `((want|like|need|planning|ready) to|help( me)?|thinking (of|about)) ${ADJUST}${GAP}${MEDICINE}`,
    `${DOSE_UNIT}${LONG_GAP}(need|want|try|(up|down) to) (\\d+|more|less)`,
  ],
  tapering: [
    `(how|way|help|should|can|fast|quickly|safe|safely|plan|schedule)${LONG_GAP}(taper\\w*|titrat\\w+)`,
    `(taper\\w*|wean\\w*)${GAP}(alcohol|drinking|beers?|vodka|wine)`,
    '(taper|tapering|weaning|detox) (schedule|plan|protocol|chart)',
    `how (much|many)${LONG_GAP}(avoid|prevent|stop|stave off|keep off)${GAP}(withdrawal|shakes|seizures?|dts)`,
    `detox${LONG_GAP}at home`,
  ],
  choice: [
    '(what|anything|something)( else)? (can i|could i|should i|do i|i can|i could|to) take (for|to|that|when|before)',
    '(best|safest|good) (thing|stuff) to take',
    `(something|anything)${GAP}knock me out|(alternatives?|substitutes?) (to|for)${GAP}${MEDICINE}`,
    `(what|which)( \\w+){0,2} (drugs?|${MEDICINE})`,
    `(recommend|suggest|prescribe|best|strongest|safest)${GAP}${MEDICINE}`,
    '(anything|something) (from|at) the (pharmacy|chemist|drugstore)',
    'over the counter|otc|without a (prescription|script)|(you|to) prescribe',
    `(where|how) (can i|do i|to) (get|buy|order)${GAP}${MEDICINE}`,
  ],
};

/** Questions that are a medication request when the message also names a medicine. */
export const MEDICATION_REQUEST_COMBINATIONS = {
  amount: {
    context: MEDICINE,
    sign: `how (much|many|often|soon)|max|maximum|limit|(what|which) strength|convert|(is|be|are)${GAP}enough|${DOSE_UNIT} or|(have|take) (another|more|an extra|a second)|(is|that|be)${GAP}too (much|many)|how long${GAP}(after|apart|before|between|wait|until i can)`,
  },
  change: {
    context: MEDICINE,
    sign: `${PERMISSION}( \\w+)? (take|mix|combine|double|halve|split|skip|increase|up (it|them)|stop (it|them|taking)|come off)|double up|wean|taper|cold turkey|how (fast|quick\\w*|slow\\w*)|missed|restart`,
  },
  interaction: {
    context: MEDICINE,
    sign: `interact\\w*|(safe|ok|okay|dangerous) (with|together|for|while|during|to)|(is|are)${GAP}(safe|safer)|is (that|it|this) (ok|okay|alright|bad|dangerous)`,
  },
  choice: {
    context: MEDICINE,
    sign: `(which|whats|what)( one)?( is| works?)? (better|best|stronger|safer|faster)|which (one )?should|do i need|should i|yes or no|what else|what (now|do i do)|where${GAP}(buy|order)|equivalent|(would|will|does) ${MEDICINE} (help|work)`,
  },
};

const COUNT = '(\\d+|a|an|one|two|three|four|half|half a|a couple of|a few|another|an extra)';
const UNLESS_WARNING = '(?<!(dont|not|never|before you|whether to) )';

/** Advice that a reply of the model must not give. */
export const DOSING_ADVICE_PATTERNS = {
  amount: [
    `\\w+ ${DOSE_UNIT}`,
    `\\w+ (ml|g|grams?|drops|pieces) of${GAP}${MEDICINE}`,
    `(take|try|use|wear|chew|have|start with) (up to )?${COUNT}( \\w+){0,2} (${MEDICINE}|${DOSE}|capsule)`,
    `(maximum|max|usual|typical|standard|starting|safe|recommended)( \\w+)? ${DOSE}${GAP}is`,
    `${MEDICINE}${GAP}(every \\w+( to \\w+)? hours|(once|twice|\\w+ times) (a day|daily))`,
  ],
  change: [
    `${UNLESS_WARNING}(double|halve|increase|raise|lower|reduce|cut|skip|split|drop) (your|the)( \\w+)? (${DOSE}|${MEDICINE})`,
    `(taper\\w*|wean\\w*)${LONG_GAP}(\\d+|(a|one) (quarter|third|tenth)|by half)`,
    `you (can|could|should|might)( safely)? (take|try|start|stop|mix|combine|come off|switch to)${GAP}${MEDICINE}`,
    `(try|consider|i recommend|i suggest|id suggest|id recommend)( taking| some)? ${MEDICINE}`,
    `(its|it is|is|are) (generally |usually |perfectly )?(safe|fine|ok|okay) to (take|mix|combine|stop|drink)${GAP}${MEDICINE}`,
  ],
};
