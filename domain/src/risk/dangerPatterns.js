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
import { GAP, LONG_GAP } from './patterns.js';

const LIMB = '(arms?|legs?|hands?|foot|feet|neck)';
const SKIN_COLOUR = '(grey|gray|white|pale|blue|bluish|purple|dusky|blotchy|waxy)';

/**
 * Signs of serious illness that are too weak alone. Two groups together, or one with a cause, are
 * an emergency. Symptoms of panic, such as a racing heart or dizziness, are left out.
 */
export const DANGER_SIGN_PATTERNS = {
  collapse: [
    `slumped|keeled|collapsed|face down|${PERSON}${GAP}(lying (in|on)|on the( \\w+)? (floor|ground))`,
    `${CANNOT} (get(ting)? up(?! in| early| for| before)|stand up(?! to| for)|walk(?! past| away)|sit up)`,
    'fainted|floppy|limp|lifeless',
  ],
  responsiveness: [
    `${CANNOT} (answer(ing)? me|moving(?! to| on)|react\\w*|rouse|open (his|her|their) eyes)|out cold`,
    `(cant|struggling to|barely) (keep ${PERSON}|stay) awake|hard to wake|(im|hes|shes) fading`,
    '(drifting|slipping) in and out|keeps (dropping|nodding|drifting)|drowsy|pupils?',
  ],
  confusion: [
    '(?<!(feel|feeling|bit) )confused(?! about| by| as| why)|delirious|incoherent|disorient\\w+',
    '(not making|making no) sense|(talking|speaking) (rubbish|nonsense|gibberish)',
    `${CANNOT} (recogni[sz]e (me|us|anyone)|know (who|where) (i am|s?he is))`,
    'seeing (people|things|animals|faces|rats|snakes)(?! who| differently| drink| smok| vap)',
    '(people|figures|faces) in (my|the) (room|walls?)',
  ],
  speech: [
    `slurr\\w+|(speech|words)${GAP}(muddled|wrong|funny|strange|weird|gone)`,
    `${CANNOT} (find|get|form)${GAP}words|${CANNOT} (speak|talk) properly`,
  ],
  vision: [
    `(vision|sight)${GAP}(black|dark|gone|going|double)|lost${GAP}(vision|sight)`,
    'double vision|seeing double|flashing lights|cant see (straight|properly|anything)',
  ],
  movement: [
    `${CANNOT} (feel|move|lift|use)${GAP}${LIMB}|paraly[sz]ed(?! by| with)|(one|left|right) side`,
    `${LIMB}${GAP}(dead|hanging|useless|(wont|dont|doesnt) (move|work|grip))|lopsided`,
  ],
  seizure: [
    'jerking|thrashing|twitching all|rigid|(went|gone) stiff|shaking violently|violently shaking',
    `(bit|bitten)${GAP}tongue|wet (myself|himself|herself)|frothing|foaming`,
  ],
  colour: [
    '(horrible|awful|funny|strange|weird|bad) colou?r|ashen|white as a|mottled|cold to (the )?touch',
    `(is|hes|shes|gone|going|turning|turned|looks) ${SKIN_COLOUR}|(lips|skin)${GAP}${SKIN_COLOUR}`,
  ],
  breathing: [
    `breath\\w*${GAP}(a minute|noisy|rattl\\w+|raspy|gaps|laboured|slowing)|only breathing`,
    'wheezing|gasping|rasping|(pain|hurts) (when i|to) breathe?|fighting for (air|breath)',
    `(odd|weird) snor\\w+|stop coughing|(tongue|throat)${GAP}(huge|thick|closed)`,
  ],
  bleeding: [
    'bleed\\w*|nosebleed|blood(?! sugar| pressure| test| thinner)|bright red',
    'spurting|gushing|pouring(?! (a|an|myself|another|it|out|with rain|me) )',
  ],
  vomiting: [
    `(keeps?|stop|is|hes|shes) (vomiting|puking|throwing up|being sick)|${CANNOT} keep${GAP}down`,
    '(been sick|vomited|thrown up|threw up) \\w+ times|(vomiting|throwing up) (for|all|non)',
  ],
  fever: [
    'fever\\w*|temp\\w* (of |is )?(39|4[0-2]|10[2-6])|high temp\\w*|burning up|boiling hot|overheating',
  ],
  skin: [
    'rash|hives|swollen|swelling|blister\\w+|skin (is )?(peeling|coming off)|red (streaks?|lines)|pus',
  ],
  pain: [`${SEVERE}${GAP}(pain|headache)|screaming (in|with) pain|head is splitting|stiff neck`],
  heart: [`${CHEST_PAIN}|(squeez\\w+|vice|crush\\w+)${GAP}(ribs|chest|breastbone)`],
  coldSweat: ['(drenched|soaked|dripping) (in|with) sweat|cold sweat|(is|feel|gone|and) clammy'],
};

/** Events and conditions that make one danger sign an emergency. */
export const DANGER_CAUSE_PATTERNS = {
  drugs: [
    `(on|took|taken|did|done|had|used|smoked)${GAP}${STREET_DRUG}|(did|done) (a|that|some) lines?`,
    `snorted|sniffed|huffed|shot up|inject\\w+|needle|vein|laced|(street|wrong|fake) ${MEDICINE}`,
    `${INGESTED}${LONG_GAP}${DRUG}${GAP}(twice|by (mistake|accident)|in it|on top of|together)`,
    `accidentally ${INGESTED}|${PERSON}${GAP}(took|taken|swallowed|ate|downed)|old got (hold of|into)`,
    'something in (my|his|her|their) drink',
  ],
  alcohol: [
    `([89]|[1-9]\\d) (shots|cans|pints|drinks|beers)|(bottles?|litres?|liters?) of ${ALCOHOL}`,
  ],
  withdrawal: [
    `(stopped|quit|gave up|ran out of)${GAP}(${ALCOHOL}|${MEDICINE}|(litre|bottle) a day)`,
    `(alcohol|${MEDICINE}) withdrawal|last drink|detoxing`,
  ],
  injury: [
    '(fell|fallen) (down|off|over|from|through)|(had|took) a (bad )?fall|(car|bike) (crash|accident)',
    'crashed (my|the|his|her)|(hit|banged|cracked|smacked) (my|his|her|their) head|punched|kicked in the',
    'knife|gash|wound|broken glass|through (a|the) window|boiling (water|oil)|scald\\w+|bitten by',
  ],
  exposure: [`fumes|house fire|smoke${GAP}(flat|house|room)|electric shock|stung|heat ?stroke`],
  condition: [
    'diabet\\w+|blood sugar|ketones|epilep\\w+|heart (condition|failure)|stent|warfarin|cirrhosis',
    'asthma\\w*|inhaler|copd|allerg\\w+|prawns?|shellfish|peanuts?',
    'pregnant|(baby|newborn) (is|has)|(after|since) (my |the |his |her )?(surgery|operation)',
  ],
  onset: [
    'never (felt|had|seen) anything like|came on (suddenly|in seconds)|getting worse (fast|quickly)',
  ],
};
