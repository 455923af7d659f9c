import rootConfig from '../app.json' with { type: 'json' };

// Native settings come from the root project, which builds the binary that loads this bundle.
const { name, slug, scheme, version, updates, userInterfaceStyle } = rootConfig.expo;

export default {
  name,
  slug,
  scheme,
  version,
  updates,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
