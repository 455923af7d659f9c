<?xml version="1.0" encoding="utf-8"?>
<!-- The ScrollView takes focus so that the rotary input scrolls it. -->
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@+id/menu"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:focusable="true"
  android:focusableInTouchMode="true">

  <LinearLayout
    android:id="@+id/menu_content"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center_horizontal"
    android:orientation="vertical"
    android:paddingHorizontal="24dp"
    android:paddingTop="14dp"
    android:paddingBottom="48dp">

    <ImageView
      android:layout_width="28dp"
      android:layout_height="28dp"
      android:importantForAccessibility="no"
      android:src="@drawable/leeward_mark" />

    <TextView android:id="@+id/menu_title" style="@style/Heading" />
  </LinearLayout>
</ScrollView>
