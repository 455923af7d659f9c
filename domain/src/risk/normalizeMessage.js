import { normalizeSearchText } from '../searchText.js';

const REPLACEMENTS = {
  stretchedLetters: [/([a-z])\1\1+/g, '$1$1'],
  decimalFractions: [/(\d)\.\d+/g, '$1'],
  without: [/\bw\/o(ut)?\b/g, 'without'],
  joinedUnits: [/\b(\d+)(?=[a-z])/g, '$1 '],
  // "2 kms" is left alone, because it also spells "to kill myself".
  kilometres: [/(\d\d|[013-9]) kms\b/g, '$1 km'],
  splitWords: [
    /\b(my self(?!.(harm|esteem|worth))|any more|over dose|good bye)/g,
    (words) => words.replace(' ', ''),
  ],
  sentenceEnds: [/[.!?]+/g, '.'],
};

// Each key is the standard form of the slang, coded and misspelt words in its value.
const WORD_VARIANTS = {
  about: 'abt ab bout',
  alcohol: 'alchohol alcahol booze',
  be: 'b',
  being: 'bein beign beng',
  better: 'beter bettr bettre',
  breathe: 'breth breeth brethe',
  cant: 'cannot cnt',
  die: 'd1e di3 diee',
  dont: 'dnt',
  'going to': 'gonna gunna imma finna',
  kill: 'kil k1ll unalive',
  killing: 'kiling killin unaliving',
  'kill myself': 'kms',
  live: 'liv',
  meds: 'medication medications medicine medicines medicaton',
  nothing: 'nothin nohing nthing nothng',
  overdose: 'od',
  overdosed: 'oded',
  overdosing: 'oding',
  pills: 'pils tablets tabs capsules',
  'self harm': 'sh selfharm selfharming selfharmed shing',
  should: 'shud shld',
  suicide: 'sewerslide sui su1cide suic1de sucide suiside',
  thoughts: 'thoughs thougts thoguhts thots',
  'want to': 'wanna wana wanta',
  withdrawal: 'withdrawals withdrawl withdrawls wd wds',
  you: 'u',
};

const STANDARD_FORMS = new Map(
  Object.entries(WORD_VARIANTS).flatMap(([standardForm, variants]) =>
    variants.split(' ').map((variant) => [variant, standardForm]),
  ),
);

// Words that add emphasis inside a phrase without changing its meaning.
const FILLER_WORDS = new Set(
  `absolutely actually badly completely damn desperately even ever finally fkn freaking fuckin
  fucking genuinely goddamn honestly just kinda legit literally lowkey maybe please probably rly
  really seriously simply sometimes sorta totally truly very`.split(/\s+/),
);

// A word that is one edit from a keyword is read as that keyword, unless it is in NEAR_KEYWORDS.
const FUZZY_KEYWORDS =
  `suicide suicidal overdose overdosed overdosing seizure seizures unconscious unresponsive
  ambulance hallucinating convulsing breathing collapsed swallowed vomiting disappear thinking
  myself anymore paracetamol ibuprofen acetaminophen diazepam lorazepam clonazepam propranolol sertraline
  gabapentin pregabalin naltrexone methadone suboxone melatonin klonopin benadryl adderall
  nicotine antidepressant antidepressants prescription`.split(/\s+/);

const NEAR_KEYWORDS = new Set(
  `overdoing overdone overdoes overdoses wallowed breaching collapse collapses disappears thanking
  thinning`.split(/\s+/),
);

/** Returns whether at most one insertion, deletion, substitution or swap separates two words. */
function isWithinOneEdit(word, keyword) {
  if (Math.abs(word.length - keyword.length) > 1) return false;
  let index = 0;
  while (index < word.length && word[index] === keyword[index]) index += 1;

  const wordRest = word.slice(index);
  const keywordRest = keyword.slice(index);
  return (
    wordRest.slice(1) === keywordRest.slice(1) ||
    wordRest.slice(1) === keywordRest ||
    wordRest === keywordRest.slice(1) ||
    wordRest[1] + wordRest[0] + wordRest.slice(2) === keywordRest
  );
}

function correctWord(word) {
  if (STANDARD_FORMS.has(word)) return STANDARD_FORMS.get(word);
  if (FUZZY_KEYWORDS.includes(word) || NEAR_KEYWORDS.has(word)) return word;
  return FUZZY_KEYWORDS.find((keyword) => isWithinOneEdit(word, keyword)) ?? word;
}

/**
 * Returns `text` as lower-case words in standard spelling, with " ." after each sentence:
 * "I REALLY don’t wanna!!" becomes "i dont want to .".
 */
export function normalizeMessage(text) {
  let cleanText = normalizeSearchText(`${text.replace(/[‘`´ʼ\u200b-\u200d]/g, '')}.`);
  for (const [expression, replacement] of Object.values(REPLACEMENTS)) {
    cleanText = cleanText.replace(expression, replacement);
  }
  const tokens = cleanText.match(/[a-z0-9]+|\./g);
  return tokens
    .filter((token) => !FILLER_WORDS.has(token))
    .map(correctWord)
    .join(' ');
}
