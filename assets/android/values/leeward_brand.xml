<?xml version="1.0" encoding="utf-8"?>
<!-- The shore palette of components/ui/theme.js, for the widget and the Wear OS app. -->
<resources>
  <color name="leeward_accent">#E8CB94</color>
  <color name="leeward_sky_bottom">#2D5E73</color>
  <color name="leeward_sky_top">#16314A</color>
  <color name="leeward_sun">#F6E3BC</color>
  <color name="leeward_text">#FFFFFF</color>
  <string name="leeward_name" translatable="false">Leeward</string>
</resources>
