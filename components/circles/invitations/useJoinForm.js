import { getSupporterProfileChanges, hasOwnJourney } from '@leeward/domain/circles';
import { parseInviteCode } from '@leeward/domain/inviteCode';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useCircleMutation, useInvitationPreview } from '../../../stores/circles/circleHooks';
import { useProfile, useRecordActions } from '../../../stores/recordHooks';
import { useFocusedResult } from '../useFocusedResult';
import { useMemberSetup } from './MemberSetup';

const FORMAT_ERROR = { code: 'invite_format' };

export function useJoinForm(initialText) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const profile = useProfile();
  const { updateProfile } = useRecordActions();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(initialText !== '');
  const [isSupporter, setIsSupporter] = useState(false);
  const canChooseRole = hasOwnJourney(profile);
  const role = canChooseRole && !isSupporter ? 'member' : 'supporter';

  const inviteCode = parseInviteCode(text);
  const preview = useInvitationPreview(inviteCode);
  const join = useCircleMutation({
    needsProfile: true,
    buildRequest: () => ({
      method: 'POST',
      path: '/v1/circles/join',
      body: { inviteCode, role, hasAcceptedRules: true },
    }),
  });
  const setup = useMemberSetup(join);

  /** A link can open this screen with no route below it, so the stack is built anew. */
  function openCircles(routesAbove = []) {
    const changes = getSupporterProfileChanges({ profile, now: clock.getNow() });
    if (changes) updateProfile(changes);
    navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Circles' } }, ...routesAbove] });
  }
  useFocusedResult(join, ({ id }) =>
    openCircles([{ name: 'CircleChat', params: { circleId: id } }]),
  );

  function changeText(nextText) {
    setText(nextText);
    setIsSubmitted(false);
    if (join.isError) join.reset();
  }

  async function submitForm() {
    setIsSubmitted(true);
    if (!inviteCode) return;
    const result = preview.isSuccess ? preview : await preview.refetch({ cancelRefetch: false });
    if (result.isSuccess) setup.startSetup();
  }

  return {
    text,
    changeText,
    canChooseRole,
    isSupporter,
    setIsSupporter,
    invitation: join.isError ? undefined : preview.data,
    error: isSubmitted && !inviteCode ? FORMAT_ERROR : (join.error ?? preview.error),
    isPending: preview.isFetching || join.isPending,
    setup,
    submitForm,
    openCircles,
  };
}
