<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:gravity="center"
  android:keepScreenOn="true"
  android:orientation="vertical"
  android:paddingHorizontal="12dp"
  android:paddingTop="12dp">

  <FrameLayout
    android:layout_width="80dp"
    android:layout_height="80dp"
    android:layout_marginBottom="4dp"
    android:background="@drawable/circle_ring"
    android:padding="8dp">

    <View
      android:id="@+id/circle"
      android:layout_width="match_parent"
      android:layout_height="match_parent"
      android:background="@drawable/circle"
      android:scaleX="0.5"
      android:scaleY="0.5" />
  </FrameLayout>

  <TextView
    android:id="@+id/cue_title"
    style="@style/Heading"
    android:accessibilityLiveRegion="polite" />

  <Button
    android:id="@+id/stop_button"
    android:layout_width="96dp"
    android:layout_height="48dp"
    android:background="?android:attr/selectableItemBackgroundBorderless"
    android:gravity="center"
    android:text="@string/stop"
    android:textAllCaps="false"
    android:textColor="@color/leeward_accent" />
</LinearLayout>
