/** In descending order of urgency. */
export const MESSAGE_RISKS = ['self_harm', 'medical_emergency', 'medication_request', 'none'];
