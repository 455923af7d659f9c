import { MEDICINE } from './medicineNames.js';
import { GAP, joinAlternatives } from './patterns.js';

export const PERSON = joinAlternatives([
  'he|hes|she|shes|they|theyre|him|her|them|someone|somebody|guy|man|woman|girl|friend|friends',
  'mate|mates|roommate|flatmate|housemate|partner|boyfriend|girlfriend|bf|gf|husband|wife',
  'dad|dads|mum|mums|mom|moms|father|mother|brother|sister|son|daughter|baby|toddler|kid|child',
  'gran|nan|grandma|grandad|grandads|grandpa|uncle|aunt|cousin|neighbou?r|colleague|lad|bloke|boy',
]);
export const CANNOT =
  '(cant|couldnt|wont|will not|isnt|is not|not|doesnt|unable to|can barely|can hardly)';
export const INGESTED = '(took|taken|swallowed|popped|downed|ate|necked|had)';
export const STREET_DRUG =
  '(heroin|fent|coke|cocaine|meth|mdma|molly|ecstasy|ket|ketamine|ghb|speed)';
export const DRUG = `(${MEDICINE}|${STREET_DRUG})`;
export const ALCOHOL = '(alcohol|vodka|whiske?y|wine|gin|rum|beers?|drinks|drinking|drank|drunk)';
export const CHEST_PAIN = `(chest${GAP}(pains?|hurts?|hurting|pressure|heavy)|(pains?|pressure|weight|heavy)( in the (middle|cent(re|er)) of)?${GAP}chest)`;
export const SEVERE =
  '(severe|unbearable|excruciating|agoni[sz]ing|agony|worst|tearing|ripping|blinding|doubled over)';
