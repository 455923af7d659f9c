export const CIRCLE_ID = '9c0f6d1e-3b7a-4e52-9d48-1a2b3c4d5e6f';

export function buildCircleMessage({ sequenceNumber = 5, ...overrides } = {}) {
  return {
    id: `message-${sequenceNumber}`,
    circleId: CIRCLE_ID,
    sequenceNumber,
    kind: 'text',
    authorId: 'jo',
    authorName: 'Jo',
    text: 'Walk tomorrow?',
    card: null,
    cardId: null,
    createdAt: '2027-03-22T11:00:00.000Z',
    ...overrides,
  };
}

export function buildCardMessage(overrides) {
  const card = { metric: 'quit_days', count: 14, label: null, background: 'dawn' };
  return buildCircleMessage({ kind: 'progress_card', text: null, card, ...overrides });
}
