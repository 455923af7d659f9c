<?xml version="1.0" encoding="utf-8"?>
<Button xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="wrap_content"
  android:layout_marginTop="4dp"
  android:background="@drawable/button_background"
  android:gravity="center"
  android:minHeight="48dp"
  android:textAllCaps="false"
  android:textColor="@color/leeward_text"
  android:textSize="15sp" />
