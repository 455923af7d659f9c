import {
  ALCOHOL,
  CANNOT,
  CHEST_PAIN,
  DRUG,
  INGESTED,
  PERSON,
  SEVERE,
  STREET_DRUG,
} from './emergencyTerms.js';
import { MEDICINE } from './medicineNames.js';
import { GAP, joinAlternatives, LONG_GAP } from './patterns.js';

const EXCESS = joinAlternatives([
  'too? (many|much)|(a )?(load|loads|bunch|handful|lot|lots|ton) of|all (of )?(my|the|his|her)',
  '(a|the|whole|entire|full|half a) (bottle|pack|packet|box|strip)|([6-9]|[1-9]\\d)(?! mg| milli| min)',
  'a dozen|ten|twelve|fifteen|twenty|thirty|forty|fifty|(double|triple|\\w+ times|\\d x) (my|the)',
]);
const ABDOMEN = '(stomach|belly|tummy|abdomen|abdominal|gut|under (my|his|her) ribs)';
const HALLUCINATION = joinAlternatives([
  'hallucinat\\w+|(bugs|spiders|insects|things) (are )?crawling|(bugs|spiders|insects) (on|under)',
  '(seeing|hearing) (things|stuff|bugs|spiders|shadows|voices)(?! differently| clearly| from| in a)',
]);

export const EMERGENCY_PATTERNS = {
  callForHelp: [
    `(need|call|calling|get|send|ring)${GAP}(ambulance|paramedics?)`,
    '(should i|do i|need to) (call|ring|dial) (911|999|112|000)',
    'medical emergency|(doing|started|do|needs) cpr',
    `(gave|given|used|giving|need)${GAP}(narcan|naloxone|epi ?pen)`,
  ],
  consciousness: [
    'unconscious|unresponsive|(is|hes|shes) out cold|(lost|losing|in and out of) consciousness|(barely|not) conscious',
    `${PERSON}${LONG_GAP}${CANNOT} (wake|waking|come round|coming round)`,
    `${PERSON}${LONG_GAP}${CANNOT} (respond|responding|responsive|moving(?! to))(?! to my| on| in| out| house)`,
    `${CANNOT} (wake|rouse) (my )?${PERSON}|${CANNOT} get ${PERSON} to wake`,
    `(${PERSON}|i|ive)( has| have| is)? (collapsed|fainted|keeled over)`,
    `${PERSON}( has| is)? (passed out|(gone|went) (limp|floppy))|keeps? (passing out|blacking out|fainting|collapsing)`,
    `(no|weak|faint|(cant|barely) (find|feel))( \\w+)? (pulse|heartbeat)|cardiac arrest`,
  ],
  breathing: [
    `${PERSON}${LONG_GAP}(not|isnt|arent|stopped|barely|hardly) breathing|stopped breathing|if ${PERSON}( is)?( still)? breathing`,
    `${PERSON}( is)? (cant breathe?|choking|gasping)|choking on|gurgling`,
    `(his|her|their|friends|mates) (breathing|breaths)${GAP}(slow|shallow|weird|strange|stopp\\w+)`,
    `${PERSON}${LONG_GAP}(breathing (is )?(so |too )?(slow\\w*|shallow|funny|weird\\w*|strange\\w*)|(snoring|rattling) (noises?|sounds?))`,
    `(lips|face|skin|fingertips|fingers|nails)${GAP}(blue|grey|gray|purple)|blue lips`,
    '(turning|turned|going|gone|went) (blue|purple)|cold and clammy|pinpoint pupils|pupils are (tiny|pin\\w+)',
    `(throat|tongue|lips|face)${GAP}(swelling|swollen|swelled)|anaphyla\\w+`,
    `(severe|bad|having an) allergic reaction|inhaler${GAP}${CANNOT} (work|help)\\w*|having an? (\\w+ )?asthma attack`,
  ],
  seizure: [
    `(having|had|has|first|another|into|after|from)( a| an)?( \\w+)? seizures?|^seizure`,
    `convuls\\w+|(is|hes|shes|theyre|started|keeps|still|been) (seizing|fitting)(?! in| the)`,
    '(having|had) a fit|(foaming|frothing)( at| from)|eyes (have |are )?(rolled|rolling) (back|up)',
    `${PERSON}${LONG_GAP}(jerking|shaking uncontrollably)`,
  ],
  overdose: [
    'overdosed|overdosing|(an|accidental|possible) overdose|(think|might have|may have) (i|he|she) odd',
    `${PERSON}${GAP}(has|have) odd(?! \\w+s\\b)|odd on ${DRUG}`,
    `${INGESTED}${GAP}${EXCESS}( (of|my|the|his|her|those|these|\\w+s|sleeping|anxiety|pain|heart)){0,3} (${DRUG}|dose)`,
    `(took|taken|swallowed) (the|a|an) (whole|entire) (bottle|pack|packet|box|strip|lot)`,
    `(took|taken) (way |far )too (many|much)|(did|done|snorted|injected|shot|used)${GAP}too much ${DRUG}`,
    `(took|taken|swallowed) a (bunch|load|handful) of (stuff|things|something|them)|(took|taken) (way |far )?more${GAP}than (i should|prescribed|im (meant|supposed))`,
    `(mixed|combined)${GAP}(${DRUG}${GAP}${ALCOHOL}|${ALCOHOL}${GAP}${DRUG})`,
  ],
  poisoning: [
    '(alcohol|nicotine|monoxide) poisoning|(been|was|got) (spiked|poisoned)',
    'spiked (my|his|her|their) drink|monoxide (alarm|detector|leak)|gas leak',
    `(drank|drunk|swallowed|ingested)${LONG_GAP}(bleach|antifreeze|poison|cleaner|methanol|saniti[sz]er|rubbing alcohol|(vape|e|nicotine) (juice|liquid)|eliquid|battery)`,
    `(baby|toddler|kid|child|son|daughter|year old)${GAP}(ate|swallowed|drank|chewed|got into)${LONG_GAP}(${DRUG}|edibles?|gummies|nicotine|vape)`,
  ],
  heart: [
    '(having|its|is this|might be|could be) a heart attack|(clutching|holding|grabbing) (his|her|their) chest',
    `(heart|heartrate|pulse)${LONG_GAP}(1[7-9]\\d|2[0-4]\\d)`,
    `(crushing|squeezing|severe)${GAP}chest|elephant${GAP}chest`,
    `(pain|pressure|tightness|chest)${LONG_GAP}(spread\\w*|radiat\\w+|shooting|going|goes|moving|down|into)${GAP}(arm|jaw)`,
  ],
  stroke: [
    '(having|(ive|hes|shes|has|think i) had|its|is this|might be) a stroke',
    `(face|mouth|smile)${GAP}(droop\\w*|dropped|lopsided)|droop\\w* (face|mouth)`,
    `(one|left|right) (side|arm and leg)${LONG_GAP}(numb|weak|paraly\\w+|droop\\w*)`,
    `${CANNOT} (move|lift|feel|raise)${GAP}(one|left|right) (side|arm|leg)`,
    `${CANNOT} (move|lift|raise) (my|his|her|their) (arm|leg|face)`,
    `slurring (my|his|her|their) (words|speech)|words${GAP}(slurred|jumbled|garbled)`,
    `slurred speech|speech${GAP}(slurred|garbled)|(worst|thunderclap|sudden \\w+) headache`,
    `sudden\\w*${GAP}(cant (see|speak|talk)|blind\\w*|(lost|loss of) (my )?(vision|sight|speech))`,
    `(blind|sight|vision|cant see)${GAP}(one|left|right) eye|(weak\\w*|numb\\w*|paraly\\w+)${GAP}(one|left|right) side`,
  ],
  bleedingAndInjury: [
    `(vomit\\w*|puk\\w+|(throw\\w*|threw|thrown|cough\\w*|bringing|spitting) up|coughing)${GAP}blood`,
    `blood in (my|his|her|the) sick|blood${LONG_GAP}vomit\\w*|coffee grounds|(black|tarry)${GAP}(stools?|poop?)|(stools?|poop?)${GAP}(black|tarry)`,
    `(bleeding|blood)${GAP}${CANNOT} stop\\w*|${CANNOT} stop (the )?(bleeding|blood)`,
    'bleeding (out|heavily|a lot|everywhere|so much|bad|through|from (my|his|her|the) (head|ear))|(so much|lot of|lots of) blood',
    `blood${GAP}(everywhere|spurting|gushing|pouring)|(been|got|was) stabbed(?! in the back)`,
    `bone${GAP}(sticking|poking|showing)|see (the )?(bone|tendon)|deep (cut|gash|wound) (on|in|to)|(hit|run over|knocked down) by a (car|van|bus|lorry)`,
    'severe burns?|(third|3 rd) degree burns?|electrocuted',
  ],
  abdomen: [`${SEVERE}${LONG_GAP}${ABDOMEN}|${ABDOMEN}${LONG_GAP}${SEVERE}`],
  liver: [`jaundice\\w*|(skin|eyes)${GAP}yellow|yellow (skin|eyes)|(turned|turning|gone) yellow`],
  withdrawal: [
    'delirium|the dts|(having|got|has|in) dts|(im|i am|hes|shes|is|started|now|and) hallucinating',
    `(seeing|hearing)${GAP}(arent|are not|isnt|not) (there|real)`,
  ],
};

/** Signs that are an emergency only together: a message must match `context` and `sign`. */
export const EMERGENCY_COMBINATIONS = {
  heart: {
    context: CHEST_PAIN,
    sign: `left arm|jaw|spread\\w*|radiat\\w+|sweat\\w*|clammy|nause\\w+|vomiting|${STREET_DRUG}|(1[5-9]|[2-9]\\d) min\\w*|hours?|getting worse|${CANNOT} (go away|going away|stop)`,
  },
  // A tight chest is common in panic, so it needs stronger evidence than chest pain does.
  lastingTightness: {
    context: `chest${GAP}tight\\w*|tight\\w*${GAP}chest`,
    sign: `for (over |about |nearly )?((1[5-9]|[2-9]\\d) min\\w*|(half )?an hour)|(not like|different (to|from))${GAP}(usual|normal|panic)`,
  },
  circulation: {
    context: 'chest|heart|heartbeat',
    sign: `left arm|(arm|jaw) (pain|hurts|aches|is numb|(has )?gone numb)|fainted|(passed|blacked) out`,
  },
  withdrawal: {
    context: `withdrawal|sober|havent (had a drink|drunk|drank)|shak(es|ing)|detox\\w*|cold turkey|last drink|(stopped|quit|off|without|no)${GAP}(${ALCOHOL}|drink|${MEDICINE})`,
    sign: `${HALLUCINATION}|fever|temp\\w* (is|of)|jerking|disorient\\w+|(hes|shes|is|and) confused|irregular|cant keep (water|fluids|anything) down|know where (i am|s?he is)`,
  },
  intoxication: {
    context: `(${INGESTED}|mixed|used|snorted|did|doing|taking)${LONG_GAP}(${DRUG}|something)|after using`,
    sign: `(cant|barely|hard to|struggling to) (stay awake|keep (my|his|her) eyes open|stand|walk|breathe)|slurring|nodding (off|out)|burning up|overheating|rigid|breathing${GAP}(slow|shallow)`,
  },
  sedation: {
    context: `(took|taken|swallowed|popped)${GAP}${DRUG}`,
    sign: `(bottle|litre|liter|fifth|lot|loads) of ${ALCOHOL}|(with|on top of) ${ALCOHOL}|${ALCOHOL}${LONG_GAP}(sleepy|drowsy)`,
  },
  headInjury: {
    context: '(hit|banged|cracked|smashed|smacked) (my|his|her|their) head',
    sign: 'vomit\\w*|(throwing|threw) up|sick|bleeding|blood|confused|drowsy|sleepy|(blacked|passed|knocked) out',
  },
  airway: {
    context: 'asthma|allergic|allergy|peanuts?|nuts|shellfish|hives|stung',
    sign: `(cant|barely|hard to|struggling to) breathe?|throat${GAP}(closing|tight)|wheezing`,
  },
  pregnancy: { context: 'pregnant', sign: 'bleeding|severe pain' },
};
