import { z } from 'zod';
import { MAX_CIRCLE_MESSAGE_LENGTH } from './circles.js';
import { parseInviteCode } from './inviteCode.js';
import { MAX_NAME_LENGTH } from './limits.js';
import { BACKGROUNDS, USER_ROLES } from './options.js';
import { createTextSchema } from './records/fields.js';

const MAX_CARD_COUNT = 99_999;
const MAX_CARD_LABEL_LENGTH = 120;

const nameSchema = createTextSchema(MAX_NAME_LENGTH);

export const displayNameSchema = z.object({ displayName: nameSchema });
export const circleNameSchema = z.object({ name: nameSchema });

export const circleCreationSchema = circleNameSchema.extend({
  id: z.uuid(),
  hasAcceptedRules: z.literal(true),
});

export const invitationSchema = z.object({
  inviteCode: z.string().transform(parseInviteCode).pipe(z.string('must hold an invite code')),
});

export const circleJoinSchema = invitationSchema.extend({
  role: z.enum(USER_ROLES),
  hasAcceptedRules: z.literal(true),
});

const progressCardSchema = z.object({
  metric: z.enum(['quit_days', 'active_days', 'streak', 'flows']),
  count: z.int().min(0).max(MAX_CARD_COUNT),
  // Names the behaviour, if the author chose to.
  label: createTextSchema(MAX_CARD_LABEL_LENGTH).nullable(),
  background: z.enum(BACKGROUNDS),
});

export const joinFrameSchema = z.object({ type: z.literal('join'), token: z.string() });

const messageIdFields = { id: z.uuid(), circleId: z.uuid() };

/** Any frame that a client sends after its join frame. */
export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ping') }),
  z.object({
    type: z.literal('message'),
    ...messageIdFields,
    text: createTextSchema(MAX_CIRCLE_MESSAGE_LENGTH),
    // The progress card that the message answers.
    cardId: z.uuid().optional(),
  }),
  z.object({ type: z.literal('progress_card'), ...messageIdFields, card: progressCardSchema }),
]);
