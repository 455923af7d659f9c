<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/leeward_sky_top" />
  <foreground>
    <inset android:drawable="@drawable/leeward_mark" android:inset="24%" />
  </foreground>
</adaptive-icon>
