<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_prompt_background"
    android:gravity="center"
    android:orientation="vertical"
    android:padding="8dp">

    <ImageView
        android:id="@+id/prompt_icon"
        android:layout_width="40dp"
        android:layout_height="40dp"
        android:background="@drawable/widget_prompt_tile"
        android:importantForAccessibility="no"
        android:padding="10dp"
        android:src="@drawable/ic_quote_mark" />

    <TextView
        android:id="@+id/prompt_label"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginTop="8dp"
        android:fontFamily="sans-serif-medium"
        android:gravity="center"
        android:text="@string/widget_open_app"
        android:textColor="@color/text"
        android:textSize="14sp" />
</LinearLayout>
