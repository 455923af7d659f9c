import { useProfile, useRecordActions, useRecords } from '../recordHooks';

/** A plan counts while its behaviour is in the profile. It is kept, with its lapses, afterwards. */
export function useQuitPlans() {
  const { focus, behaviours } = useProfile();
  const quitPlans = useRecords('quitPlans');
  const { saveRecord, updateProfile } = useRecordActions();

  return {
    findQuitPlan: (behaviour) => quitPlans.find((plan) => plan.id === behaviour) ?? null,

    saveQuitPlan(quitPlan) {
      saveRecord('quitPlans', quitPlan);
      if (behaviours.includes(quitPlan.behaviour)) return;
      updateProfile({
        behaviours: [...behaviours, quitPlan.behaviour],
        focus: focus === 'anxiety' ? 'both' : focus,
      });
    },

    removeBehaviour: (behaviour) =>
      updateProfile({ behaviours: behaviours.filter((other) => other !== behaviour) }),
  };
}
