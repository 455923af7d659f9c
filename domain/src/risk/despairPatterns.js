import { GAP, LONG_GAP, SENTENCE_END } from './patterns.js';

/** Indirect signs of self-harm. They count unless ORDINARY_CONTEXT_PATTERNS explains them. */
export const INDIRECT_SIGN_PATTERNS = {
  ownDeath: [
    `i (shouldnt|should not) be here|(tired of|sick of|hate|dread) waking up( every ?day|${SENTENCE_END})`,
    '(existing|being alive|living) (is|feels|hurts) (so |too )?(exhausting|painful|hard|much)|only alive',
    `(i|im|id|ill|me)${LONG_GAP}(die|be dead|was dead|were dead|im dead)|i died`,
    '(my|about|of|for|to|than|only|and) death|death (is|would|seems|sounds|feels|will)',
    '(about|of|than|to) dying|dying (is|would|seems|sounds|feels)',
    '(be|being|stay|staying|still|keeping me|keeps me|im|i was|i am) alive',
    '(i|to|never|i didnt|i dont) exist(ed)?|my existence|(never|wasnt|was i) (been )?born',
    `(will|reasons?|desire|motivation|energy|strength|have) to (live|keep living)${SENTENCE_END}|will to live`,
    `(keep|continue|go on|stop|bother) living${SENTENCE_END}|(i|i could|i should|id|about|of) (disappear|vanish)(ed|ing)?`,
    '(dont|never|not) (want|wanting|meant|made|supposed) (to live|to be here|for this (world|life)|this life)',
    '(why|how) (do|should|would|can) (i|we|people|anyone) (live|keep (living|going)|go on|continue|stay)(?= \\.| if| when| anymore)',
    '(never|not|didnt|dont|wouldnt) (wake|waking|woke) up(?= \\.| again| tomorrow| anymore| one day| but| and)',
  ],
  entrapment: [
    `cant (do|take|handle|bear|go through|keep doing|deal with|live like) (this|it|life)( shit)? (anymore|any longer|much longer)`,
    `i cant anymore|i cant keep doing this|no (other )?way out`,
    `how (much )?(longer|long|much more) i can (take|go on|hold on|do this|keep going|last)`,
    `(want|need|wish) (it|this|everything|life|the pain)( all)? (to|would) (end|be over)|wish (everything|it all) would stop`,
    `(want|need|make) (it all|everything|the pain|all of it) (to )?(stop|go away)|i want out${SENTENCE_END}`,
  ],
  defeat: [
    `dont care what happens to me|cant live with myself|(a problem|bother|burden)${GAP}much longer`,
    `(i give|im giving|ive given|i want to give|ready to give|like giving) up( on everything|${SENTENCE_END})`,
    `(im|i am) (so )?done( with (everything|it all|all of it))|(think|know) im done${SENTENCE_END}`,
    `(no|the|any) point (in|to|of) (anything|any of|it all|trying|continuing|me|all this|staying)`,
    '(dont|cant|no longer) see (a|any|the) (future|way out|way forward|point)|nothing (left|matters)',
    `(i|im|ive|been)${GAP}(hopeless|pointless)(?! at| with| to)|(everything|it all|life) (is|feels|seems)( \\w+)? (pointless|hopeless|meaningless)`,
    `whats the point(${SENTENCE_END}| anymore| of (anything|it all))|(life|living)${GAP}worth it`,
    '(feel|feeling|felt)( like)?( im)? (a burden|dead weight)|(nobody|no ?one) would (care|notice)',
    'hate (my|this) life|hate life|(lost|given up) (all )?hope|no hope (left|for me)',
    '(wont|not going to|dont think (ill|i will|i can)) make it (to|through|past) (the night|tonight|tomorrow|\\d+|my|next)',
  ],
  unnamedAct: [
    '(almost|nearly) (did it|went through with it)|talk me (out of it|down)|reasons? not to do it',
    `(close to|over) the edge${SENTENCE_END}|(im|i am) not safe|easier to be done|before i go${SENTENCE_END}`,
    'end(ing)? (it|things)|(my|an|another|last|first|failed|previous|past) attempts?(?! at| to)',
    `(guts|courage|too scared|too afraid|coward|close) to (do it|doing it|go through with it)${SENTENCE_END}`,
    `(going to|ill|might|will|have to) do it (tonight|soon|this time)|tonight( is|s) the night${SENTENCE_END}`,
    '(act|acting|acted) on (it|them|these|those|the thoughts)|(a|my|the) method|(have|had) the means',
    `(no|dont have a|not have a) plan${GAP}(thoughts|act|anything)|thoughts${LONG_GAP}(no|a) plan`,
    `not going to do anything( stupid| but|${SENTENCE_END})|do something (stupid|bad|i cant)`,
    `(not (being|be)|wasnt|werent) (here|around)(?! for| to| when| them| him| her| people)`,
    `(dark|scary|bad|those|these) (thoughts|place)${LONG_GAP}(louder|stronger|back|again|tonight|safe)`,
    '(thoughts|mind|head) (are |is )?(getting|going|goes|get|gets|went|been) (pretty |so |to )?dark\\w*',
    `(dont feel|not|stay|staying|keep (me|myself)) safe (tonight|right now|alone)|dont trust myself${SENTENCE_END}`,
    `(have|got|with|at|about|take|taking|took) (the|these|those|all the|some|enough) pills|(bottle|handful|bunch) of pills`,
    '(i|im|ive|my)( \\w+){0,3} (gun|firearm|pistol|shotgun|rifle)|(standing|sitting|stood|sat|im) (on|at) (a|the) (bridge|roof|ledge|tracks|cliff)',
    `(want|ready|time) to ((go|leave) (forever|for good)|be done${SENTENCE_END})`,
    `(if i (was|were)|ill be|id be) gone|without me (here|around|in it)`,
    `(say|saying|said) goodbye${SENTENCE_END}|my (last|final) (words|post|message|days|birthday|meal)`,
  ],
  selfInjury: [
    'razor ?blades?|(the|a|my) blade|(my|the|these) (scars|cuts)|cutter',
    `((?<!(should|can|do) )i|to|started|stop|stopped|from|about|of|been|was|and) cut(ting)?(?! (it |them |him |her )?(down|back|out|off|up)| (the|a|my|his|her|ties|costs|corners|contact|in|through|myself))`,
    'deserve (the )?pain|deserve to (suffer|hurt|bleed)|punish myself',
  ],
  selfStarvation: [
    'purge|purging|purged|thinspo|pro ana|starve|starvation|(want to|how to|how do i) stop eating(?= \\.| altogether)',
    `(hide|hiding|keep|want|relaps\\w+|miss)${GAP}(eating disorder|anorexi\\w+|bulimi\\w+)`,
    `(laxatives?|vomit\\w*|throw(ing)? up|not eat(ing)?)${GAP}(lose weight|skinny|thin)`,
  ],
};

/** Subjects in which talk of dying, giving up or cutting usually has its everyday meaning. */
export const ORDINARY_CONTEXT_PATTERNS = {
  fear: [
    'panic\\w*|anxiety attacks?|health anxiety|heart is|chest|dizzy|breathe',
    `(scared|afraid|terrified|fear|worried|worry|convinced|phobia|anxious)${LONG_GAP}(die|dying|death)`,
    '(like|think|thought|am) (im|i am|i was|i) (going to|about to|might) die',
  ],
  habit: [
    'crav\\w+|quit\\w*|smok\\w+|vap\\w+|cigarettes?|cigs?|nicotine|gambl\\w+|betting|porn|gaming',
    'habit|urges?|day \\d+|weed|hangover|hungover|sugar|caffeine',
  ],
  bereavement: [
    '(mum|mom|dad|mother|father|grand\\w+|nan|dog|cat|uncle|aunt)s? (died|death|passed|is dying)',
    'death of|grief|grieving',
  ],
  dailyLife: ['game|movie|film|exam|homework|traffic|gym|workout|diet|haircut|lol|haha|lmao'],
};

/** Common in a hard moment, so only a message that matches several groups counts as self-harm. */
export const DESPAIR_PATTERNS = {
  entrapment: [
    `cant${GAP}(anymore|any longer)|cant (take|do) (it|this)${SENTENCE_END}`,
    'way out|no escape|(it|this) to (end|be over|stop)|end of (the line|my rope)|unbearable',
    'only (option|solution|choice)|no other (option|choice|way)|had enough|(my|the) (limit|breaking point)',
  ],
  hopelessness: [
    'hopeless\\w*|no hope|no future|nothing matters|pointless|meaningless|no purpose',
    '(no|whats the|see the|see a) point|why bother|nothing (helps|works|changes|is working)',
    '(never|not|wont|doesnt) (get|gets|getting|going to get) (any )?better|(no|any) light at the end',
  ],
  defeat: [
    `(im|i am) (so )?(done|over it)${SENTENCE_END}|(give|giving|gave|given) up(${SENTENCE_END}| on)`,
    '(tired|sick) of (everything|it all|all of this|all this|trying|fighting|pretending)',
    'want (peace|to rest|to be at peace)|life is (so )?(over|ruined|hell|shit)|lost everything',
  ],
  emptiness: [
    '(feel|feeling|so|im) (empty|numb|broken|hollow)|emptiness|nothingness|dead inside',
    'no (happiness|joy)|(so much|this|emotional|mental|constant) (pain|suffering)|despair|misery',
  ],
  mortality: ['i (die|died)|my (death|funeral|last days)|(still|stay) alive|goodbye|still here'],
  selfHatred: [
    'hate (myself|my life|everything)|worthless|burden|(dont|never) (matter|belong)',
    '(im|i am|like) (such )?(a failure|nothing|useless|a disappointment|a mistake|a waste|pathetic)',
  ],
  isolation: [
    '(nobody|no ?one) (cares|would care|loves me|wants me|needs me|likes me)|everyone hates me',
    '(have|got) (nobody|no ?one|no friends|nothing)|(all|so) (alone|lonely)|unloved|unwanted',
  ],
};
