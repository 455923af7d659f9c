<?xml version="1.0" encoding="utf-8"?>
<resources>
  <style name="LeewardTheme" parent="@android:style/Theme.DeviceDefault">
    <item name="android:textColor">@color/leeward_text</item>
  </style>

  <style name="Heading">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:accessibilityHeading">true</item>
    <item name="android:fontFamily">serif</item>
    <item name="android:gravity">center</item>
    <item name="android:textSize">18sp</item>
  </style>
</resources>
