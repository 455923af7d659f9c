<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
  android:color="@color/leeward_accent">
  <item>
    <shape>
      <corners android:radius="26dp" />
      <gradient
        android:endColor="@color/leeward_sky_bottom"
        android:startColor="@color/leeward_sky_top" />
    </shape>
  </item>
</ripple>
