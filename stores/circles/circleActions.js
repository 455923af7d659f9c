function buildBlockRequest(memberId, isBlocked) {
  return { method: 'PUT', path: `/v1/blocks/${memberId}`, body: { isBlocked } };
}

/** Builds the request of each action that the user confirms first. */
export const CIRCLE_ACTION_REQUESTS = {
  block: ({ memberId }) => buildBlockRequest(memberId, true),
  unblock: ({ memberId }) => buildBlockRequest(memberId, false),
  transfer: ({ circleId, memberId }) => ({
    method: 'PUT',
    path: `/v1/circles/${circleId}/owner`,
    body: { memberId },
  }),
  remove: ({ circleId, memberId }) => ({
    method: 'DELETE',
    path: `/v1/circles/${circleId}/members/${memberId}`,
  }),
  renew: ({ circleId }) => ({ method: 'POST', path: `/v1/circles/${circleId}/invitation` }),
  stopSharing: ({ circleId }) => buildSharingRequest(circleId, false),
  leave: ({ circleId }) => ({ method: 'POST', path: `/v1/circles/${circleId}/leave` }),
  close: ({ circleId }) => ({ method: 'DELETE', path: `/v1/circles/${circleId}` }),
};

export function buildSharingRequest(circleId, sharesProgress) {
  return { method: 'PUT', path: `/v1/circles/${circleId}/sharing`, body: { sharesProgress } };
}

export function buildReportRequest({ circleId, id: messageId }, reason) {
  const path = `/v1/circles/${circleId}/messages/${messageId}/reports`;
  return { method: 'POST', path, body: { reason } };
}
