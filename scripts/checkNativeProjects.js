// The checks of the iOS and Android builds that need neither vendor's SDK.
import './nativeChecks/syntax.js';
import './nativeChecks/androidResources.js';
import './nativeChecks/autolinking.js';
import './nativeChecks/prebuild.js';
