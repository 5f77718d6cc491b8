<?xml version="1.0" encoding="utf-8"?>
<!-- The default colors and texts are the preview in the widget picker. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <!--
      RemoteViews cannot set gradient colors. A solid layer under a fading layer, each with a color
      filter, draws the same gradient at every size.
    -->
    <ImageView
        android:id="@+id/gradient_start"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:importantForAccessibility="no"
        android:scaleType="fitXY"
        android:src="@drawable/widget_gradient_start" />

    <ImageView
        android:id="@+id/gradient_end"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:importantForAccessibility="no"
        android:scaleType="fitXY"
        android:src="@drawable/widget_gradient_end" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:orientation="vertical"
        android:padding="16dp">

        <!-- Auto-sizing needs API 26. Earlier versions use textSize. -->
        <TextView
            android:id="@+id/quote_text"
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="1"
            android:autoSizeMaxTextSize="22sp"
            android:autoSizeMinTextSize="13sp"
            android:autoSizeTextType="uniform"
            android:ellipsize="end"
            android:fontFamily="serif"
            android:lineSpacingMultiplier="1.1"
            android:text="@string/widget_preview_text"
            android:textColor="@android:color/white"
            android:textDirection="firstStrong"
            android:textSize="13sp" />

        <TextView
            android:id="@+id/quote_author"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="4dp"
            android:ellipsize="end"
            android:fontFamily="sans-serif-medium"
            android:maxLines="1"
            android:text="@string/widget_preview_author"
            android:textColor="@android:color/white"
            android:textSize="12sp" />

        <TextView
            android:id="@+id/quote_source"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="2dp"
            android:ellipsize="end"
            android:fontFamily="serif"
            android:maxLines="1"
            android:textColor="@android:color/white"
            android:textSize="12sp"
            android:textStyle="italic"
            android:visibility="gone" />
    </LinearLayout>
</FrameLayout>
