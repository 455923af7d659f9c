import { useState } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Text that screen readers speak whenever it changes. `children` must be one string. */
export function LiveText({ children, ...props }) {
  const [{ text, hasChanged }, setState] = useState({ text: children, hasChanged: false });
  if (text !== children) setState({ text: children, hasChanged: true });
  useAnnouncement(hasChanged ? text : null);
  return <Text {...props}>{children}</Text>;
}
