import { classifyMessageRisk, isCrisisRisk } from '@leeward/domain/messageRisk';
import { CrisisCard } from './CrisisCard';

/** Shows support numbers if `text` suggests a crisis. The text is classified on the phone. */
export function RiskNotice({ text }) {
  const risk = text ? classifyMessageRisk(text) : 'none';
  return isCrisisRisk(risk) ? <CrisisCard risk={risk} /> : null;
}
