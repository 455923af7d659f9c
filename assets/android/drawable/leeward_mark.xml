<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of components/ui/brandMarkPaths.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="64"
  android:viewportHeight="64">
  <path
    android:fillColor="@color/leeward_accent"
    android:pathData="M31,7 c13,8 21,21 22,35 H31 z" />
  <path
    android:fillColor="@color/leeward_text"
    android:pathData="M26.5,17 v25 H11 c7,-7 12,-15 15.5,-25 z" />
  <path
    android:pathData="M8,52 q6,-5 12,0 t12,0 t12,0 t12,0"
    android:strokeColor="@color/leeward_text"
    android:strokeLineCap="round"
    android:strokeWidth="3.5" />
</vector>
