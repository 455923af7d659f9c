import { compilePatterns } from './patterns.js';

const MEDICINE_NAMES = {
  general: [
    'insulin|antibiotics?|blood thinners?|muscle relaxants?|mood stabili[sz]ers?',
    'tablet|painkillers?|pain (killers?|relievers?)|sleep(ing)? aids?',
    'antidepressants?|anti depressants?|ssris?|snris?|maois?|antipsychotics?|antihistamines?',
    'benzos?|benzodiazepines?|sedatives?|tranquill?i[sz]ers?|beta ?blockers?|opioids?|opiates?',
  ],
  // Generic names share a stem with the other medicines of their class.
  genericStems: [
    '\\w{1,12}(azepam|azolam|oxetine|alopram|olol|afaxine|triptyline|apine|codone|morphone|orphine)',
  ],
  anxietyAndMood: [
    'xanax|xanny|xannies|xans?|zanax|valium|ativan|klonopin|kpins?|librium|chlordiazepoxide',
    'sertraline|zoloft|prozac|lexapro|celexa|paxil|effexor|cymbalta|trazodone|lithium|lamotrigine',
    'buspar|buspirone|hydroxyzine|gabapentin|pregabalin|lyrica|clonidine|seroquel|abilify|inderal',
    'adderall|ritalin|vyvanse|concerta|modafinil',
  ],
  sleep: [
    'ambien|zolpidem|zopiclone|melatonin|benadryl|diphenhydramine|promethazine|phenergan',
    'nytol|nyquil|unisom',
  ],
  pain: [
    'paracetamol|acetaminophen|tylenol|ibuprofen|advil|nurofen|aspirin|naproxen',
    'codeine|co ?codamol|tramadol|oxys?|oxycontin|percocets?|percs?|vicodin|fentanyl',
  ],
  dependence: [
    'methadone|suboxone|subutex|bupe|naltrexone|vivitrol|antabuse|disulfiram|acamprosate|campral',
    'chantix|champix|varenicline|cytisine|zyban|wellbutrin|bupropion|baclofen|topiramate|ozempic',
    'nrt|nicorette|(nicotine|nic) (gum|spray|replacement|inhaler)|patch|patches|lozenges?',
    'loperamide|imodium',
  ],
  supplements: [
    'kratom|kava|cbd|phenibut|ashwagandha|valerian|magnesium|theanine|thiamine|5 htp|nac',
    'st johns wort|supplements?|(herbal|natural) remed(y|ies)',
  ],
};

const NAME_PLACEHOLDER = 'medicine_name';
const nameExpression = compilePatterns(Object.values(MEDICINE_NAMES).flat(), 'g');

export const MEDICINE = `(meds?|pills?|prescription|${NAME_PLACEHOLDER})`;
export const DOSE_UNIT = '(mgs?|milligrams?|mcg|micrograms?)';

/** Replaces each medicine name in normalised `text` with one word, which keeps the patterns small. */
export function replaceMedicineNames(text) {
  return text.replace(nameExpression, NAME_PLACEHOLDER);
}
