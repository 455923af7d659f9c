export function createLinkingOptions(links) {
  return {
    prefixes: ['leeward://'],
    // No initialRouteName is set, so a cold start from the widget mounts Panic Flow alone.
    config: { screens: { PanicFlow: 'panic-flow', JoinCircle: 'join/:inviteCode?' } },
    getInitialURL: links.getInitialUrl,
    subscribe: links.subscribe,
  };
}
